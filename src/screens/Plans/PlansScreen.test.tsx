import {screen, waitFor} from '@testing-library/react-native';

import {createSubscription} from '../../../test/factories/accounts';
import {createCataloguePage, createItemSummary} from '../../../test/factories/content';
import {FakeApiClient} from '../../../test/FakeApiClient';
import {BILLING_SCENARIO_KEY, createFakeServices} from '../../../test/fakeServices';
import {pressButton, selectRadio} from '../../../test/formActions';
import {renderScreen} from '../../../test/render';
import {useBillingConnection} from '../../root/useBillingConnection';
import {PlansScreen} from './PlansScreen';

const MOCK = createItemSummary({title: 'Full mock 1', tier: 'full'});

function ConnectedPlansScreen(props) {
  useBillingConnection();
  return <PlansScreen {...props} />;
}

function setServerSubscription(api, subscription) {
  const {accessLevel} = subscription;
  const items = [{...MOCK, isLocked: accessLevel !== 'full'}];
  api.setResponse('get', '/subscriptions/status', subscription);
  api.setResponse('get', '/content', createCataloguePage({items, accessLevel}));
  return subscription;
}

async function renderPlans({
  subscription = createSubscription(),
  verifiedPlan = 'FULL_1Y',
  scenario = '',
  itemId,
} = {}) {
  const api = new FakeApiClient();
  setServerSubscription(api, subscription);
  api.setResponse('post', '/subscriptions/verify', () =>
    setServerSubscription(api, createSubscription(verifiedPlan)),
  );
  const services = createFakeServices();
  await services.keyValueStore.setItem(BILLING_SCENARIO_KEY, scenario);
  const view = await renderScreen(ConnectedPlansScreen, {api, services, params: {itemId}});
  await waitFor(() => expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen());
  return view;
}

test.each([
  ['store price', /\$39\.99/],
  ['monthly price', /6\.67 \/ month/],
])('a plan shows its %s', async (_, expectedPrice) => {
  await renderPlans();

  expect(await screen.findByRole('radio', {name: /6 months/})).toHaveTextContent(expectedPrice);
});

test('a purchase opens the item that was locked', async () => {
  const {getCurrentRoute} = await renderPlans({itemId: MOCK.id});

  await pressButton('Subscribe for $59.99');

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({name: 'TestIntro', params: {itemId: MOCK.id}}),
  );
});

test('Basic warns that it excludes a full-tier item', async () => {
  await renderPlans({itemId: MOCK.id});

  await selectRadio(/Basic Plan/);

  expect(await screen.findByText('“Full mock 1” needs a Full Plan.')).toBeOnTheScreen();
});

test('Basic warns about a full-tier item after a cancelled purchase', async () => {
  await renderPlans({itemId: MOCK.id, scenario: 'cancelled'});
  await pressButton('Subscribe for $59.99');
  await screen.findByText('Purchase cancelled');

  await selectRadio(/Basic Plan/);

  expect(await screen.findByText('“Full mock 1” needs a Full Plan.')).toBeOnTheScreen();
});

test.each([
  ['pending', 'Waiting for payment'],
  ['cancelled', 'Purchase cancelled'],
  ['failed', 'The purchase didn’t go through'],
])('a %s purchase shows its notice', async (scenario, title) => {
  await renderPlans({scenario});

  await pressButton('Subscribe for $59.99');

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('a restore completes a purchase whose verification failed', async () => {
  const {api} = await renderPlans();
  api.setError('post', '/subscriptions/verify', 'timeout');
  await pressButton('Subscribe for $59.99');
  await screen.findByText('We couldn’t confirm your purchase yet');

  api.setResponse('post', '/subscriptions/verify', createSubscription('FULL_1Y'));
  await pressButton('Restore purchases');

  expect(await screen.findByText('Your plan has been restored.')).toBeOnTheScreen();
});

test('a restore without purchases says so', async () => {
  await renderPlans();

  await pressButton('Restore purchases');

  expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
});

test('a cancelled restore shows no notice', async () => {
  const {services} = await renderPlans();
  let resolveRestore;
  jest
    .spyOn(services.billing, 'restorePurchases')
    .mockReturnValue(new Promise(resolve => (resolveRestore = resolve)));
  await pressButton('Restore purchases');
  await screen.findByRole('button', {name: /^Restoring/});

  resolveRestore('cancelled');

  await screen.findByRole('button', {name: 'Restore purchases'});
  expect(screen.queryByText(/^Nothing (to restore|was restored)/)).not.toBeOnTheScreen();
});

test('a purchase of another account is explained', async () => {
  const {api} = await renderPlans();
  api.setError('post', '/subscriptions/verify', {status: 409, code: 'purchase_owner_mismatch'});

  await pressButton('Subscribe for $59.99');

  expect(await screen.findByText(/belongs to another Speakbound account/)).toBeOnTheScreen();
});

test('a downgrade is announced for the next renewal', async () => {
  await renderPlans({subscription: createSubscription('FULL_1Y')});

  await selectRadio(/Basic Plan/);
  await pressButton('Switch for $29.99');

  expect(await screen.findByText('Your new plan starts at your next renewal.')).toBeOnTheScreen();
});

test('the current plan shows while the store is unavailable', async () => {
  await renderPlans({subscription: createSubscription('FULL_6M'), scenario: 'unavailable'});

  await screen.findByText('The store isn’t responding');

  expect(screen.getByText(/Renews on . July 2099/)).toBeOnTheScreen();
});

test('grace asks for a payment update', async () => {
  await renderPlans({subscription: createSubscription('FULL_6M', {status: 'grace'})});

  expect(await screen.findByText('Payment due')).toBeOnTheScreen();
});

test('a cached plan ends at its expiry', async () => {
  await renderPlans({
    subscription: createSubscription('FULL_6M', {expiresAt: '2020-07-04T12:00:00Z'}),
  });

  expect(await screen.findByText(/Your plan ended on . July 2020/)).toBeOnTheScreen();
});

test('a subscriber of the other store cannot buy a second plan', async () => {
  await renderPlans({subscription: createSubscription('BASIC_1Y', {store: 'google_play'})});

  await screen.findByText(/You pay through Google Play/);

  expect(screen.queryByRole('button', {name: /Switch for/})).not.toBeOnTheScreen();
});
