import type { Entitlement } from '@meal-logging/domain';
import { purchaseRequestSchema, type BillingStatus } from '@meal-logging/domain/billing';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../../api-error.ts';
import type { AppDependencies } from '../../dependencies.ts';
import { parseInput } from '../../http/parse-input.ts';
import { recordAttempt } from '../auth/attempt-limits.ts';
import { getEntitlement } from '../quota/entitlement.ts';
import type { Store } from './store.ts';
import { deleteUnownedSubscriptions } from './subscription-retention.ts';
import { applySubscriptionState, findSubscriptionStoreName } from './subscriptions.ts';

interface StoreRoute {
  Params: { storeName: string };
}

export function registerBillingModule(app: FastifyInstance, dependencies: AppDependencies): void {
  const { config, database, stores, now } = dependencies;

  function getStore(storeName: string): Store {
    const store = stores.find(({ name }) => name === storeName);
    if (!store)
      throw new ApiError(
        'store_not_configured',
        `this server is not configured for the store "${storeName}"`,
      );
    return store;
  }

  app.get('/billing/status', { onRequest: app.authenticate }, async ({ user }): Promise<BillingStatus> => {
    const storeName = await findSubscriptionStoreName(database, user.id);
    return {
      storeNames: stores.map(({ name }) => name),
      managementUrl: stores.find(({ name }) => name === storeName)?.managementUrl ?? null,
      termsUrl: config.TERMS_URL ?? null,
      privacyUrl: config.PRIVACY_URL ?? null,
    };
  });

  app.post<StoreRoute>(
    '/billing/:storeName/purchases',
    { onRequest: app.authenticate },
    async ({ params, body, user, ip, log }): Promise<Entitlement> => {
      const store = getStore(params.storeName);
      const { purchaseToken } = parseInput(purchaseRequestSchema, body);
      // Each verification can call the store, whose API quota all users share.
      await recordAttempt(dependencies, { kind: 'purchase_verification', email: user.email, ip });
      const state = await store.verifyPurchase(purchaseToken);
      if (!state) throw new ApiError('invalid_purchase', 'purchaseToken names no premium subscription');
      const owner = await applySubscriptionState(database, store.name, state, user.id);
      if (owner?.userId !== user.id) {
        throw new ApiError('purchase_owned_by_other_account', 'the subscription is bound to another account');
      }
      // The user has paid, so a failure must not hide the entitlement. The app acknowledges the purchase too.
      await state
        .acknowledge?.()
        .catch((error: unknown) => log.warn({ err: error }, 'acknowledgement failed'));
      return getEntitlement(owner.premiumExpiresAt, now());
    },
  );

  // Both stores repeat a notification until it is answered with 200.
  app.post<StoreRoute>('/billing/:storeName/notifications', async (request) => {
    const store = getStore(request.params.storeName);
    const state = await store.verifyNotification(request);
    const owner = state && (await applySubscriptionState(database, store.name, state));
    if (owner) await state.acknowledge?.();
    return {};
  });

  app.backgroundJobs.push({
    name: 'delete-unowned-subscriptions',
    schedule: '47 3 * * *',
    run: () => deleteUnownedSubscriptions(database, now()),
  });
}
