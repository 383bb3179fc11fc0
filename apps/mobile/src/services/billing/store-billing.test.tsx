import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';
import { createStoreBilling } from './store-billing';

const ACCOUNT_ID = '0b9d6c1e-55aa-4c3b-9f0e-7d2a1b3c4d5e';
const PLAN = {
  period: 'monthly',
  description: 'No limit',
  displayPrice: '€5,00',
  price: 5,
  offerToken: 'base',
} as const;
const isIos = Platform.OS === 'ios';
const nativeEvents = new EventEmitter();

/** Only the native module is replaced, so expo-iap's own validation and event filtering run. */
const mockNativeModule = {
  addListener(eventName, listener) {
    nativeEvents.on(eventName, listener);
    return { remove: () => nativeEvents.off(eventName, listener) };
  },
  initConnection: jest.fn(async () => true),
  syncIOS: jest.fn(async () => true),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  getAvailableItems: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  finishTransaction: jest.fn(),
  acknowledgePurchaseAndroid: jest.fn(),
};
jest.mock('expo-modules-core', () => {
  const core = jest.requireActual('expo-modules-core');
  return {
    ...core,
    requireNativeModule: (name) => (name === 'ExpoIap' ? mockNativeModule : core.requireNativeModule(name)),
  };
});

let billing;

beforeEach(() => {
  jest.clearAllMocks();
  mockNativeModule.getAvailableItems.mockResolvedValue([]);
  mockNativeModule.getPendingTransactionsIOS.mockResolvedValue([]);
  billing = createStoreBilling();
});

function createNativePurchase(
  id,
  { accountId = ACCOUNT_ID, isFinished = false, purchaseState = 'purchased' } = {},
) {
  return {
    id,
    transactionId: id,
    purchaseToken: id,
    productId: 'premium_monthly',
    transactionDate: 1,
    quantity: 1,
    isAutoRenewing: true,
    purchaseState,
    ...(isIos
      ? { store: 'apple', appAccountToken: accountId.toUpperCase() }
      : { store: 'google', obfuscatedAccountIdAndroid: accountId, isAcknowledgedAndroid: isFinished }),
  };
}

it("lists the store's renewal price, not that of a trial", async () => {
  const renewalPhase = { formattedPrice: '€5,00', priceAmountMicros: '5000000', recurrenceMode: 1 };
  const trialPhase = { formattedPrice: 'Free', priceAmountMicros: '0', recurrenceMode: 2 };
  const subscriptionOffers = [
    { offerTokenAndroid: 'trial', pricingPhasesAndroid: { pricingPhaseList: [trialPhase, renewalPhase] } },
    { offerTokenAndroid: 'base', pricingPhasesAndroid: { pricingPhaseList: [renewalPhase] } },
  ];
  const prices = isIos ? { displayPrice: '€5,00', price: 5 } : { displayPrice: 'Free', subscriptionOffers };
  mockNativeModule.fetchProducts.mockResolvedValue([
    { id: 'premium_monthly', platform: Platform.OS, description: 'No limit', ...prices },
  ]);
  expect(await billing.listPlans()).toEqual([{ ...PLAN, offerToken: isIos ? undefined : 'base' }]);
});

it("buys for the given account, skips another account's event, and finishes only on request", async () => {
  mockNativeModule.requestPurchase.mockImplementation(async () => {
    nativeEvents.emit('purchase-updated', createNativePurchase('renewal', { accountId: 'other' }));
    nativeEvents.emit('purchase-updated', createNativePurchase('new'));
    return [];
  });
  const purchase = await billing.requestPurchase(PLAN, ACCOUNT_ID);

  expect(purchase).toMatchObject({ token: 'new', accountId: ACCOUNT_ID, isFinished: false });
  expect(mockNativeModule.requestPurchase.mock.lastCall[0]).toMatchObject(
    isIos
      ? { request: { apple: { sku: 'premium_monthly', appAccountToken: ACCOUNT_ID } } }
      : {
          obfuscatedAccountId: ACCOUNT_ID,
          subscriptionOffers: [{ sku: 'premium_monthly', offerToken: 'base' }],
        },
  );
  expect(nativeEvents.eventNames()).toEqual([]);
  const finishNatively = mockNativeModule[isIos ? 'finishTransaction' : 'acknowledgePurchaseAndroid'];
  expect(finishNatively).not.toHaveBeenCalled();
  await purchase.finish();
  expect(finishNatively).toHaveBeenCalledTimes(1);
});

it('returns the existing purchase when the store account already subscribes', async () => {
  const ownedPurchase = createNativePurchase('owned', { accountId: 'other' });
  mockNativeModule.getAvailableItems.mockResolvedValue([ownedPurchase]);
  if (isIos) mockNativeModule.requestPurchase.mockResolvedValue(ownedPurchase);
  else mockNativeModule.requestPurchase.mockRejectedValue({ code: 'already-owned' });
  expect(await billing.requestPurchase(PLAN, ACCOUNT_ID)).toMatchObject({
    token: 'owned',
    accountId: 'other',
  });
});

it('delivers a pending payment to subscribers only once it is approved', async () => {
  const listener = jest.fn();
  const unsubscribe = billing.subscribeToPurchases(listener);
  mockNativeModule.requestPurchase.mockImplementation(async () => {
    if (isIos) nativeEvents.emit('purchase-error', { code: 'deferred-payment' });
    else nativeEvents.emit('purchase-updated', createNativePurchase('late', { purchaseState: 'pending' }));
  });
  expect(await billing.requestPurchase(PLAN, ACCOUNT_ID)).toBeNull();
  nativeEvents.emit('purchase-updated', createNativePurchase('late'));
  unsubscribe();
  expect(listener.mock.calls).toMatchObject([[{ token: 'late' }]]);
});

it.each([
  ['user-cancelled', 'canceled'],
  ['network-error', 'store_unavailable'],
])('converts the error %s to %s', async (nativeCode, expectedCode) => {
  mockNativeModule.requestPurchase.mockRejectedValue({ code: nativeCode });
  await expect(billing.requestPurchase(PLAN, ACCOUNT_ID)).rejects.toMatchObject({ code: expectedCode });
});

it('lists finished and unfinished purchases, and prompts only for a restore', async () => {
  const unfinishedPurchase = createNativePurchase('unfinished');
  mockNativeModule.getPendingTransactionsIOS.mockResolvedValue([unfinishedPurchase]);
  mockNativeModule.getAvailableItems.mockResolvedValue([
    unfinishedPurchase,
    createNativePurchase('finished', { isFinished: true }),
  ]);
  const expectedPurchases = [
    { token: 'unfinished', isFinished: false },
    { token: 'finished', isFinished: true },
  ];
  expect(await billing.listPurchases()).toMatchObject(expectedPurchases);
  expect(mockNativeModule.syncIOS).not.toHaveBeenCalled();
  expect(await billing.restorePurchases()).toMatchObject(expectedPurchases);
  expect(mockNativeModule.syncIOS).toHaveBeenCalledTimes(isIos ? 1 : 0);
  expect(mockNativeModule.initConnection).toHaveBeenCalledTimes(1);
});

it('connects again after a failed connection', async () => {
  mockNativeModule.initConnection.mockRejectedValueOnce({ code: 'init-connection' });
  await expect(billing.listPurchases()).rejects.toMatchObject({ code: 'store_unavailable' });
  expect(await billing.listPurchases()).toEqual([]);
});
