import type { Entitlement } from '@meal-logging/domain';

export function getEntitlement(premiumExpiresAt: Date | null, now: Date): Entitlement {
  return {
    isPremium: premiumExpiresAt !== null && now < premiumExpiresAt,
    premiumExpiresAt: premiumExpiresAt?.toISOString() ?? null,
  };
}
