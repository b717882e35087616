import {act, fireEvent, screen} from '@testing-library/react-native';

import {renderScreen} from '../../../test/render';
import {ApiError} from '../../api/errors';
import {Text} from '../atoms/Text';
import {QueryView} from './QueryView';

async function renderQuery(overrides) {
  const query = {
    data: undefined,
    error: null,
    fetchStatus: 'idle',
    refetch: jest.fn(),
    ...overrides,
  };
  const view = await renderScreen(() => (
    <QueryView
      query={query}
      itemId="item-1"
      isEmpty={titles => titles.length === 0}
      empty={<Text>No tests</Text>}
    >
      {titles => <Text>{titles.join()}</Text>}
    </QueryView>
  ));
  return {...view, query};
}

test('a query without data or error shows the skeleton', async () => {
  await renderQuery({fetchStatus: 'fetching'});

  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

test('empty data shows the empty state', async () => {
  await renderQuery({data: []});

  expect(screen.getByText('No tests')).toBeOnTheScreen();
});

test('cached data stays visible after a failed refetch', async () => {
  await renderQuery({data: ['Coral reefs'], error: new ApiError('network_error')});

  expect(screen.getByText('Coral reefs')).toBeOnTheScreen();
});

test('the error state refetches', async () => {
  const {query} = await renderQuery({error: new ApiError('server_error')});

  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));

  expect(query.refetch).toHaveBeenCalledTimes(1);
});

test('an error while offline shows the offline state', async () => {
  const {services} = await renderQuery({error: new ApiError('network_error')});

  act(() => services.networkMonitor.setOnline(false));

  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

describe('a plan refusal', () => {
  const refusal = {data: ['Coral reefs'], error: new ApiError('plan_required', 403)};

  test('replaces cached data', async () => {
    await renderQuery(refusal);

    expect(screen.queryByText('Coral reefs')).toBeNull();
  });

  test('leads to Plans', async () => {
    const {getCurrentRoute} = await renderQuery(refusal);

    fireEvent.press(screen.getByRole('button', {name: 'See plans'}));

    expect(getCurrentRoute()).toEqual({name: 'Plans', params: {itemId: 'item-1'}});
  });
});
