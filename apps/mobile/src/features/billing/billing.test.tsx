import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { FakeBillingServer } from '../../../test/fakes/fake-billing-server';
import { pressButton, renderApp, seedAccount } from '../../../test/render-app';
import { createTestServices } from '../../../test/test-services';
import { AppError } from '../../services/app-error';
import { createStoreBilling as createWebBilling } from '../../services/billing/store-billing.web';

let server, services, userId;

beforeEach(async () => {
  jest.useRealTimers();
  server = new FakeBillingServer();
  services = { ...(await createTestServices()), apiClient: server.apiClient };
  ({ userId } = await seedAccount(services));
});

it("replays this account's unfinished purchase at launch, and no other", async () => {
  for (const accountId of ['other-account', null, userId])
    await services.billing.requestPurchase({ period: 'monthly' }, accountId);
  const { purchases } = services.billing;
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  renderApp(services, '/settings');
  await pressButton('Manage subscription');
  expect(Linking.openURL).toHaveBeenCalledWith('https://store.example/subscriptions');

  await act(() => services.billing.requestPurchase({ period: 'yearly' }, 'other-account'));
  expect(server.submittedTokens).toEqual([purchases[2].token]);
  expect(purchases.map(({ isFinished }) => isFinished)).toEqual([false, false, true, false]);
});

it('opens the Paywall on a 429, keeps a purchase that cannot be verified, and resumes after a restore', async () => {
  jest.spyOn(console, 'info').mockImplementation(() => undefined);
  const analyze = jest.spyOn(services.mealAnalyzer, 'analyze').mockImplementationOnce(async () => {
    server.expirePremium();
    throw new AppError('quota_exceeded', 'dailyLimit is reached');
  });
  server.analysisCount = 3;
  server.grantPremium();
  renderApp(services);
  await pressButton('Add a meal');
  await pressButton('Camera');
  await pressButton('Analyze');
  expect(await screen.findByText(/used today’s free analyses/)).toBeOnTheScreen();

  server.purchaseErrorCode = 'store_unavailable';
  await pressButton(/^Subscribe/);
  expect(await screen.findByText(/couldn’t confirm it yet/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Subscribe/ })).toBeDisabled();
  expect(services.billing.purchases).toMatchObject([{ isFinished: false }]);

  server.purchaseErrorCode = null;
  await pressButton('Restore purchases');
  expect(await screen.findByLabelText('Marker 1: Scrambled eggs')).toBeOnTheScreen();
  await waitFor(() => expect(services.billing.purchases).toMatchObject([{ isFinished: true }]));
  expect(analyze).toHaveBeenCalledTimes(2);
  expect(analyze.mock.lastCall?.[1]).toMatchObject({ analysisTimeoutMs: 45_000 });
});

it('sells nothing when the server cannot verify purchases of this store', async () => {
  server.storeNames = ['apple'];
  renderApp(services, '/paywall');
  expect(await screen.findByText('Subscriptions aren’t set up on this server.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Subscribe/ })).toBeNull();
});

it('without a device store, points to the phone app and restores the entitlement', async () => {
  renderApp({ ...services, billing: createWebBilling() }, '/paywall');
  expect(await screen.findByText(/^Subscribing happens in the phone app/)).toBeOnTheScreen();
  await pressButton('Restore purchases');
  expect(await screen.findByText(/^No active subscription/)).toBeOnTheScreen();
  server.grantPremium();
  await pressButton('Restore purchases');
  expect(await screen.findByRole('button', { name: 'Add a meal' })).toBeOnTheScreen();
});
