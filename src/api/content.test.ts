import {act, waitFor} from '@testing-library/react-native';

import {createCataloguePage, createItem, createItemSummary} from '../../test/factories/content';
import {FakeApiClient} from '../../test/FakeApiClient';
import {renderHookWithProviders} from '../../test/render';
import {useCatalogue, useItem} from './content';

const STATUS_ROUTE = '/subscriptions/status';
const LAPSED_PLAN = {status: 'active', plan: 'FULL_1Y', expiresAt: '2020-01-01T00:00:00Z'};

function useAccess() {
  const lockFlags = useCatalogue().data?.map(item => item.isLocked);
  return {lockFlags, itemError: useItem('item-1').error};
}

async function renderWithLapsedPlan() {
  const api = new FakeApiClient();
  const items = [
    createItemSummary({title: 'A', isFreeSample: true}),
    createItemSummary({title: 'B'}),
  ];
  api.setResponse('get', '/content', createCataloguePage({items}));
  api.setResponse('get', '/items/{item_id}', createItem());
  api.setResponse('get', STATUS_ROUTE, LAPSED_PLAN);
  const view = await renderHookWithProviders(useAccess, {api});
  await waitFor(() => expect(view.result.current.lockFlags).toBeDefined());
  return view;
}

async function disconnectApi({api, queryClient, result}) {
  api.setError('get', STATUS_ROUTE, 'network_error');
  await act(() => queryClient.invalidateQueries());
  await waitFor(() => expect(result.current.itemError).not.toBeNull());
}

test('offline, a cached plan past its expiry opens only free samples', async () => {
  const view = await renderWithLapsedPlan();

  await disconnectApi(view);

  expect(view.result.current).toMatchObject({
    lockFlags: [false, true],
    itemError: {code: 'plan_required'},
  });
});

test('back online, the server decides access whatever the device clock says', async () => {
  const view = await renderWithLapsedPlan();
  await disconnectApi(view);

  view.api.setResponse('get', STATUS_ROUTE, LAPSED_PLAN);
  await act(() => view.queryClient.invalidateQueries());

  await waitFor(() =>
    expect(view.result.current).toEqual({lockFlags: [false, false], itemError: null}),
  );
});
