import {screen} from '@testing-library/react-native';

import {pressButton} from '../../../test/formActions';
import {renderScreen} from '../../../test/render';
import {addDownload} from '../../store/downloadsSlice';
import {StorageScreen} from './StorageScreen';

const DOWNLOADS = [
  {itemId: 'mock', title: 'Full mock 1', kind: 'test', byteCount: 12_000_000},
  {itemId: 'deck', title: 'Campus words', kind: 'deck', byteCount: 2_000_000},
].map(download => ({...download, section: null, directory: download.itemId, mediaKeys: []}));

async function renderWithDownloads() {
  const prepareStore = store =>
    DOWNLOADS.forEach(download => store.dispatch(addDownload(download)));
  const view = await renderScreen(StorageScreen, {prepareStore});
  await screen.findByText('8 GB free on this phone');
  return view;
}

test('without downloads, leads to Practice', async () => {
  const {getCurrentRoute} = await renderScreen(StorageScreen);

  await pressButton('Find a test');

  expect(getCurrentRoute()).toEqual({name: 'Tabs', params: {screen: 'Practice'}});
});

test('shows the total size', async () => {
  await renderWithDownloads();

  expect(screen.getByText('14 MB')).toBeOnTheScreen();
});

test('opens a download', async () => {
  const {getCurrentRoute} = await renderWithDownloads();

  await pressButton(/^Campus words/);

  expect(getCurrentRoute()).toEqual({name: 'Deck', params: {itemId: 'deck'}});
});

test('removes one download after confirmation', async () => {
  await renderWithDownloads();

  await pressButton('Remove Full mock 1');
  await pressButton('Remove');

  expect(await screen.findByText('1 download')).toBeOnTheScreen();
  expect(screen.queryByText('Full mock 1')).toBeNull();
});

test('removes all downloads after confirmation', async () => {
  await renderWithDownloads();

  await pressButton('Remove all');
  await pressButton('Remove');

  expect(await screen.findByText('No downloads yet')).toBeOnTheScreen();
});
