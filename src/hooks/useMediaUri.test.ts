import {act, waitFor} from '@testing-library/react-native';

import {createItem, createMediaLink} from '../../test/factories/content';
import {FakeApiClient} from '../../test/FakeApiClient';
import {renderHookWithProviders} from '../../test/render';
import {downloadItem} from '../sync/downloads';
import {useMediaUri} from './useMediaUri';

const item = createItem({media: [createMediaLink({url: '/renewed'})]});

async function renderMediaUri(link, options = {}) {
  const api = new FakeApiClient();
  api.setResponse('get', '/items/{item_id}', item);
  const view = await renderHookWithProviders(props => useMediaUri(props, {itemId: item.id}), {
    api,
    initialProps: link,
    ...options,
  });
  await waitFor(() => expect(view.result.current.uri).not.toBeNull());
  return view;
}

test('returns a valid signed URL as it is', async () => {
  const {result} = await renderMediaUri(createMediaLink({url: '/valid'}));

  expect(result.current.uri).toBe('https://api.test/valid');
});

test('renews an expired URL', async () => {
  const {result} = await renderMediaUri(createMediaLink({expiresAt: '2020-01-01T00:00:00Z'}));

  expect(result.current.uri).toBe('https://api.test/renewed');
});

test('a retry renews a URL that looks valid', async () => {
  const {result} = await renderMediaUri(createMediaLink());

  act(() => result.current.retry());

  await waitFor(() => expect(result.current.uri).toBe('https://api.test/renewed'));
});

test('keeps the URI when the same file is signed again', async () => {
  const {result, rerender} = await renderMediaUri(createMediaLink({url: '/first'}));

  await act(async () => rerender(createMediaLink({url: '/second'})));

  expect(result.current.uri).toBe('https://api.test/first');
});

test('prefers a downloaded file', async () => {
  const prepareStore = store => store.dispatch(downloadItem(item.id));

  const {result} = await renderMediaUri(createMediaLink(), {prepareStore});

  expect(result.current.uri).toMatch(/^file:.*lecture\.m4a$/);
});
