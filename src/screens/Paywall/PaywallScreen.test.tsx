import {
  act,
  fireEventAsync,
  renderHookAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';

import { addPurchaseRoutes } from '../../../test/api/purchaseRoutes';
import { launchTestApp, type TestAppOptions } from '../../../test/launchTestApp';
import { pressWhenEnabled } from '../../../test/pressWhenEnabled';
import { renderRoute } from '../../../test/renderApp';
import { usePurchaseVerification } from '../../hooks/usePurchaseVerification';
import { AppProviders } from '../../navigation/AppProviders';
import { selectIsPro } from '../../store/account/selectors';

const SUBSCRIBE_LABEL = 'Subscribe for ₱1,990 a year';
const PRO_TITLE = 'You have Handa Pro';

async function launchWithStore(options?: TestAppOptions) {
  const app = await launchTestApp(options);
  addPurchaseRoutes(app.api);
  return { ...app, billing: app.services.billing };
}

async function openPaywall(options?: TestAppOptions) {
  const app = await launchWithStore(options);
  await renderRoute(app, 'Paywall', { reason: 'upgrade' });
  return app;
}

describe('the Paywall', () => {
  it.each([
    ['dailyLimit', /today's 20 free answers/],
    ['mock', 'Sit a mock with Pro'],
    ['tutor', 'Ask the tutor with Pro'],
    ['reportCard', 'See more with Pro'],
    ['customSet', /Free sets hold 10 questions/],
    ['download', 'Study offline with Pro'],
  ] as const)('says that it opened for %s', async (reason, expectedText) => {
    await renderRoute(await launchWithStore(), 'Paywall', { reason });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('shows a Pro learner the subscription instead of plans', async () => {
    await openPaywall({ isPro: true });

    expect(await screen.findByText(/Active through Jan 9, 2028/)).toBeOnTheScreen();
  });

  it('needs a connection', async () => {
    const { device } = await openPaywall();

    act(() => device.setNetworkMode('offline'));

    expect(await screen.findByRole('heading', { name: "You're offline" })).toBeOnTheScreen();
  });

  it('loads the plans on a retry', async () => {
    const app = await launchWithStore();
    app.billing.setFailure('store_error');
    await renderRoute(app, 'Paywall', { reason: 'upgrade' });
    await screen.findByText("Plans didn't load");
    app.billing.setFailure(null);

    await pressWhenEnabled('Try again');

    expect(
      await screen.findByRole('radio', { name: 'Yearly, ₱1,990, ₱166 a month' }),
    ).toBeChecked();
  });
});

describe('a purchase', () => {
  it('is for the selected plan', async () => {
    const purchase = jest.spyOn((await openPaywall()).billing, 'purchase');
    await fireEventAsync.press(await screen.findByRole('radio', { name: /^Monthly/ }));

    await pressWhenEnabled('Subscribe for ₱299 a month');

    await screen.findByText(PRO_TITLE);
    expect(purchase.mock.calls).toEqual([['pro_monthly']]);
  });

  it.each([
    ['pending', 'Waiting for your payment.'],
    ['cancelled', 'Purchase canceled.'],
  ] as const)('that is %s grants nothing and says so', async (status, expectedText) => {
    const { billing, store } = await openPaywall();
    billing.setPurchaseStatus(status);

    await pressWhenEnabled(SUBSCRIBE_LABEL);

    await screen.findByText(expectedText);
    expect(selectIsPro(store.getState())).toBe(false);
  });

  it.each([
    ['network_error', "We couldn't connect."],
    ['billing_unavailable', "This phone can't make purchases."],
    ['product_unavailable', "This plan isn't available right now."],
    ['already_owned', 'You already subscribe.'],
    ['store_error', "That didn't go through."],
  ])('explains the failure %s', async (code, expectedText) => {
    const { billing } = await openPaywall();
    await screen.findByText(SUBSCRIBE_LABEL);
    billing.setFailure(code);

    await pressWhenEnabled(SUBSCRIBE_LABEL);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('is confirmed without a second payment after the server was unreachable', async () => {
    const { billing, device } = await openPaywall();
    device.setNetworkMode('unresponsive');
    await pressWhenEnabled(SUBSCRIBE_LABEL);
    await screen.findByText('Your payment went through.');
    device.setNetworkMode('online');

    await pressWhenEnabled('Confirm my purchase');

    await screen.findByText(PRO_TITLE);
    expect(await billing.restore()).toHaveLength(1);
  });
});

describe('a purchase that was paid before launch', () => {
  async function launchAfterPayment(buyerId = 'user-bea') {
    const app = await launchWithStore();
    app.billing.setAccountId(buyerId);
    await app.billing.purchase('pro_monthly');
    return { ...app, finishPurchase: jest.spyOn(app.billing, 'finishPurchase') };
  }

  afterEach(() => jest.useRealTimers());

  it('is granted and finished once', async () => {
    const app = await launchAfterPayment();

    await renderRoute(app, 'Paywall', { reason: 'upgrade' });

    await screen.findByText(PRO_TITLE);
    expect(app.finishPurchase).toHaveBeenCalledTimes(1);
  });

  it('is retried while the server is unreachable', async () => {
    const app = await launchAfterPayment();
    app.device.setNetworkMode('unresponsive');
    jest.useFakeTimers();
    await renderHookAsync(usePurchaseVerification, {
      wrapper: ({ children }) => <AppProviders {...app}>{children}</AppProviders>,
    });
    await act(() => jest.advanceTimersByTimeAsync(1_000));
    app.device.setNetworkMode('online');

    await act(() => jest.advanceTimersByTimeAsync(30_000));

    await waitFor(() => expect(selectIsPro(app.store.getState())).toBe(true));
  });

  it('stays unfinished when it belongs to another account', async () => {
    const app = await launchAfterPayment('user-other');
    await renderRoute(app, 'Paywall', { reason: 'upgrade' });

    await pressWhenEnabled('Restore purchases');

    await screen.findByText('This subscription belongs to another Handa account.');
    expect(app.finishPurchase).not.toHaveBeenCalled();
  });
});

describe('a restore that returns nothing', () => {
  it('tells a free learner so', async () => {
    await openPaywall();

    await pressWhenEnabled('Restore purchases');

    expect(await screen.findByText('No active subscription found.')).toBeOnTheScreen();
  });

  it("keeps the server's valid entitlement", async () => {
    const app = await launchWithStore({ isPro: true });
    await renderRoute(app, 'Subscription');

    await pressWhenEnabled(/^Restore purchases/);

    await screen.findByText('Your subscription is up to date.');
    expect(selectIsPro(app.store.getState())).toBe(true);
  });
});
