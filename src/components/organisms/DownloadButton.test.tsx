import {act, screen} from '@testing-library/react-native';

import {createItem, createMediaLink} from '../../../test/factories/content';
import {FakeApiClient} from '../../../test/FakeApiClient';
import {pressButton} from '../../../test/formActions';
import {renderWithProviders} from '../../../test/render';
import {cancelAllDownloads, downloadItem} from '../../sync/downloads';
import {DownloadButton} from './DownloadButton';

const ITEM_ROUTE = '/items/{item_id}';
const item = createItem({media: [createMediaLink()]});

let api;

beforeEach(() => {
  api = new FakeApiClient();
  api.setResponse('get', ITEM_ROUTE, item);
});

const renderButton = prepareStore =>
  renderWithProviders(<DownloadButton itemId={item.id} />, {api, prepareStore});

test('shows the size before the download starts', async () => {
  await renderButton();

  await pressButton('Download for offline');

  expect(screen.getByText('1.2 MB')).toBeOnTheScreen();
});

test('downloads the item', async () => {
  await renderButton();
  await pressButton('Download for offline');

  await pressButton('Download');

  expect(await screen.findByRole('button', {name: 'Remove download'})).toBeOnTheScreen();
});

describe('a running download', () => {
  beforeEach(async () => {
    const {services} = await renderButton();
    jest.spyOn(services.fileStore, 'downloadFile').mockImplementation(({signal, onProgress}) => {
      onProgress(0.5);
      return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
    });
    await pressButton('Download for offline');
    await pressButton('Download');
  });

  afterEach(() => act(async () => cancelAllDownloads()));

  test('shows its progress', async () => {
    expect(await screen.findByText('600 KB of 1.2 MB')).toBeOnTheScreen();
  });

  test('can be cancelled', async () => {
    await pressButton('Cancel download');

    expect(await screen.findByRole('button', {name: 'Download'})).toBeOnTheScreen();
  });
});

test('says when the phone is out of space', async () => {
  const {services} = await renderButton();
  services.fileStore.freeBytes = 0;
  await pressButton('Download for offline');

  await pressButton('Download');

  expect(await screen.findByText(/out of space/)).toBeOnTheScreen();
});

test('reads a downloaded item without the API', async () => {
  await renderButton(async store => {
    await store.dispatch(downloadItem(item.id));
    api.setError('get', ITEM_ROUTE, 'network_error');
  });

  expect(await screen.findByRole('button', {name: 'Downloaded'})).toBeOnTheScreen();
});

test('offers an update when the item has a newer revision', async () => {
  await renderButton(async store => {
    await store.dispatch(downloadItem(item.id));
    api.setResponse('get', ITEM_ROUTE, {...item, revisionId: 'revision-2'});
  });

  expect(await screen.findByRole('button', {name: 'Update download'})).toBeOnTheScreen();
});
