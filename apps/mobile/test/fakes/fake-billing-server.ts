import { API_ERROR_STATUSES, type ApiErrorCode } from '@meal-logging/domain';
import { ApiClient } from '../../src/services/api/api-client';

const FUTURE_INSTANT = '2100-01-01T00:00:00.000Z';

/** Answers the quota and billing routes of its `apiClient`. Other requests fail as when the server is down. */
export class FakeBillingServer {
  analysisCount = 0;
  storeNames = ['test'];
  purchaseErrorCode: ApiErrorCode | null = null;
  readonly submittedTokens: string[] = [];
  readonly apiClient = new ApiClient('', async (path, init) => {
    const body = this.createResponseBody(path, init);
    const status = 'error' in body ? API_ERROR_STATUSES[this.purchaseErrorCode!] : 200;
    return new Response(JSON.stringify(body), { status });
  });
  private premiumExpiresAt: string | null = null;

  grantPremium() {
    this.premiumExpiresAt = FUTURE_INSTANT;
  }

  expirePremium() {
    this.premiumExpiresAt = null;
  }

  private createResponseBody(path: string, { body }: RequestInit): object {
    const { analysisCount, premiumExpiresAt, purchaseErrorCode, storeNames } = this;
    switch (path) {
      case '/usage':
        return {
          date: '2099-12-31',
          analyses: analysisCount,
          recommendations: 0,
          dailyLimit: 3,
          resetAt: FUTURE_INSTANT,
          analysisTimeoutMs: 45_000,
        };
      case '/entitlement':
        return { isPremium: premiumExpiresAt !== null, premiumExpiresAt };
      case '/billing/status':
        return {
          storeNames,
          managementUrl: premiumExpiresAt && 'https://store.example/subscriptions',
          termsUrl: null,
          privacyUrl: null,
        };
      case '/billing/test/purchases':
        if (purchaseErrorCode) return { error: { code: purchaseErrorCode, message: purchaseErrorCode } };
        this.submittedTokens.push(JSON.parse(String(body)).purchaseToken);
        this.grantPremium();
        return {};
      default:
        throw new TypeError(`FakeBillingServer has no route ${path}`);
    }
  }
}
