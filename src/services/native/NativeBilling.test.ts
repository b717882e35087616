import {waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';
import * as iap from 'react-native-iap';

import {NativeBilling} from './NativeBilling';

jest.mock('react-native-iap', () => ({
  ErrorCode: {
    UserCancelled: 'user-cancelled',
    DeferredPayment: 'deferred-payment',
    Pending: 'pending',
  },
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  initConnection: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));

const PRODUCT = {
  id: 'speakbound.full_6m',
  type: 'subs',
  displayPrice: '₹3,499',
  price: 3499,
  currency: 'INR',
  subscriptionOffers: [{offerTokenAndroid: 'offer-1'}],
};
const PURCHASE = {productId: PRODUCT.id, purchaseState: 'purchased', purchaseToken: 'token-1'};

beforeEach(() => {
  jest.resetAllMocks();
  iap.fetchProducts.mockResolvedValue([PRODUCT]);
  iap.finishTransaction.mockResolvedValue(undefined);
  iap.getAvailablePurchases.mockResolvedValue([]);
  iap.getPendingTransactionsIOS.mockResolvedValue([]);
  setPurchaseEvent(iap.purchaseUpdatedListener, PURCHASE);
});

function setPurchaseEvent(addListener, event) {
  iap.requestPurchase.mockImplementation(async () => addListener.mock.lastCall[0](event));
}

function createBilling(platform = 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  const billing = new NativeBilling();
  const verifyReceipt = jest.fn();
  billing.connectAccount({userId: 'user-1', verifyReceipt, onBackgroundError: jest.fn()});
  return {billing, verifyReceipt};
}

test('only the plans that the store sells are listed', async () => {
  expect(await createBilling().billing.listPlans()).toEqual([
    {plan: 'FULL_6M', displayPrice: '₹3,499', price: 3499, currency: 'INR'},
  ]);
});

test('an App Store purchase names the account', async () => {
  await createBilling().billing.purchasePlan('FULL_6M');

  expect(iap.requestPurchase).toHaveBeenCalledWith({
    type: 'subs',
    request: {apple: {sku: PRODUCT.id, appAccountToken: 'user-1'}},
  });
});

test('a purchase sends its receipt for verification', async () => {
  const {billing, verifyReceipt} = createBilling();

  await billing.purchasePlan('FULL_6M');

  expect(verifyReceipt).toHaveBeenCalledWith({store: 'app_store', receipt: 'token-1'});
});

test('a verified transaction is finished', async () => {
  expect(await createBilling().billing.purchasePlan('FULL_6M')).toBe('purchased');
  expect(iap.finishTransaction).toHaveBeenCalledWith({purchase: PURCHASE, isConsumable: false});
});

test('an unverified transaction stays unfinished', async () => {
  const {billing, verifyReceipt} = createBilling();
  verifyReceipt.mockRejectedValue(new Error('timeout'));

  await expect(billing.purchasePlan('FULL_6M')).rejects.toThrow('timeout');
  expect(iap.finishTransaction).not.toHaveBeenCalled();
});

test('a pending payment is not verified', async () => {
  const {billing, verifyReceipt} = createBilling('android');
  setPurchaseEvent(iap.purchaseUpdatedListener, {...PURCHASE, purchaseState: 'pending'});

  expect(await billing.purchasePlan('FULL_6M')).toBe('pending');
  expect(verifyReceipt).not.toHaveBeenCalled();
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
])('the error %s is the outcome %s', async (code, expectedOutcome) => {
  setPurchaseEvent(iap.purchaseErrorListener, {code});

  expect(await createBilling().billing.purchasePlan('FULL_6M')).toBe(expectedOutcome);
});

test('any other store error rejects', async () => {
  setPurchaseEvent(iap.purchaseErrorListener, {code: 'service-error'});

  await expect(createBilling().billing.purchasePlan('FULL_6M')).rejects.toThrow('service-error');
});

test('a Google Play plan change replaces the current purchase', async () => {
  iap.getAvailablePurchases.mockResolvedValue([
    {...PURCHASE, productId: 'speakbound.basic_1y', purchaseToken: 'token-0'},
  ]);

  await createBilling('android').billing.purchasePlan('FULL_6M');

  expect(iap.requestPurchase.mock.lastCall[0].request.google).toEqual({
    skus: [PRODUCT.id],
    obfuscatedAccountId: 'user-1',
    subscriptionOffers: [{sku: PRODUCT.id, offerToken: 'offer-1'}],
    purchaseToken: 'token-0',
    subscriptionProductReplacementParams: {
      oldProductId: 'speakbound.basic_1y',
      replacementMode: 'charge-full-price',
    },
  });
});

test('an unacknowledged Google Play purchase is verified on connection', async () => {
  iap.getAvailablePurchases.mockResolvedValue([{...PURCHASE, isAcknowledgedAndroid: false}]);

  const {verifyReceipt} = createBilling('android');

  await waitFor(() =>
    expect(verifyReceipt).toHaveBeenCalledWith({store: 'google_play', receipt: 'token-1'}),
  );
});

test('an acknowledged Google Play purchase is not verified on connection', async () => {
  iap.getAvailablePurchases.mockResolvedValue([
    {...PURCHASE, purchaseToken: 'token-0', isAcknowledgedAndroid: true},
    {...PURCHASE, isAcknowledgedAndroid: false},
  ]);

  const {verifyReceipt} = createBilling('android');
  await waitFor(() => expect(iap.finishTransaction).toHaveBeenCalled());

  expect(verifyReceipt).not.toHaveBeenCalledWith({store: 'google_play', receipt: 'token-0'});
});

test('an unfinished App Store transaction is verified on connection', async () => {
  iap.getPendingTransactionsIOS.mockResolvedValue([PURCHASE]);

  const {verifyReceipt} = createBilling('ios');

  await waitFor(() =>
    expect(verifyReceipt).toHaveBeenCalledWith({store: 'app_store', receipt: 'token-1'}),
  );
});

test('a restore counts only paid purchases', async () => {
  iap.getAvailablePurchases.mockResolvedValue([PURCHASE, {...PURCHASE, purchaseState: 'pending'}]);

  expect(await createBilling().billing.restorePurchases()).toBe(1);
});

test('a restore whose password prompt is closed is cancelled', async () => {
  iap.restorePurchases.mockRejectedValue({code: 'user-cancelled'});

  expect(await createBilling().billing.restorePurchases()).toBe('cancelled');
});

test('a restore that the store fails is rejected', async () => {
  iap.restorePurchases.mockRejectedValue({code: 'network-error'});

  await expect(createBilling().billing.restorePurchases()).rejects.toEqual({code: 'network-error'});
});
