import { Platform } from 'react-native';

import { createBilling } from './billing';
import NativeBilling from './specs/NativeBilling';

jest.mock('./specs/NativeBilling', () => ({
  finishTransaction: jest.fn(),
  getProducts: jest.fn(),
  onPurchaseUpdate: jest.fn(),
  purchaseProduct: jest.fn(),
  restorePurchases: jest.fn(),
  startPurchaseUpdates: jest.fn(),
}));

const nativeBilling = jest.mocked(NativeBilling);
const nativePurchase = { transactionId: '2001', receipt: 'signed-transaction' };
const appStorePurchase = { ...nativePurchase, store: 'appStore' } as const;
const monthlyProduct = {
  id: 'pro_monthly',
  formattedPrice: '₱299',
  price: 299,
  currencyCode: 'PHP',
};
const yearlyProduct = { ...monthlyProduct, id: 'pro_yearly' };

function createSignedInBilling() {
  const billing = createBilling();
  billing.setAccountId('user-1');
  return billing;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

it('lists the yearly plan first, whatever order the store uses', async () => {
  nativeBilling.getProducts.mockResolvedValue([monthlyProduct, yearlyProduct]);

  expect(await createBilling().getPlans()).toEqual([
    { ...yearlyProduct, period: 'year' },
    { ...monthlyProduct, period: 'month' },
  ]);
});

it('omits a plan that the store does not sell', async () => {
  nativeBilling.getProducts.mockResolvedValue([monthlyProduct]);

  expect(await createBilling().getPlans()).toEqual([{ ...monthlyProduct, period: 'month' }]);
});

it('rejects a purchase without an account id', async () => {
  await expect(createBilling().purchase('pro_yearly')).rejects.toThrow('Call setAccountId');
});

it('attaches the account id to a purchase', async () => {
  nativeBilling.purchaseProduct.mockResolvedValue({ isPending: true });

  await createSignedInBilling().purchase('pro_yearly');

  expect(nativeBilling.purchaseProduct).toHaveBeenCalledWith('pro_yearly', 'user-1');
});

it.each([
  [
    { isPending: false, purchase: nativePurchase },
    { status: 'purchased', purchase: appStorePurchase },
  ],
  [{ isPending: true }, { status: 'pending' }],
  [{ isPending: false }, { status: 'cancelled' }],
])('converts the native purchase result %j', async (nativeResult, expectedResult) => {
  nativeBilling.purchaseProduct.mockResolvedValue(nativeResult);

  expect(await createSignedInBilling().purchase('pro_yearly')).toEqual(expectedResult);
});

it.each([
  ['ios', 'appStore'],
  ['android', 'playStore'],
] as const)('labels a purchase restored on %s with %s', async (platform, expectedStore) => {
  jest.replaceProperty(Platform, 'OS', platform);
  nativeBilling.restorePurchases.mockResolvedValue([nativePurchase]);

  expect(await createBilling().restore()).toEqual([{ ...nativePurchase, store: expectedStore }]);
});

it('reports an unfinished purchase that is emitted as soon as updates start', () => {
  const listener = jest.fn();
  nativeBilling.startPurchaseUpdates.mockImplementationOnce(() => {
    const [emitPurchase] = nativeBilling.onPurchaseUpdate.mock.lastCall;
    emitPurchase(nativePurchase);
  });

  createBilling().onEntitlementChange(listener);

  expect(listener).toHaveBeenCalledWith(appStorePurchase);
});

it('removes the native subscription on unsubscribe', () => {
  const remove = jest.fn();
  nativeBilling.onPurchaseUpdate.mockReturnValue({ remove });
  const unsubscribe = createBilling().onEntitlementChange(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});

it('finishes a purchase by its transaction id', async () => {
  await createBilling().finishPurchase(appStorePurchase);

  expect(nativeBilling.finishTransaction).toHaveBeenCalledWith('2001');
});
