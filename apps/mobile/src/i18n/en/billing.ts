export const billing = {
  remaining: {
    analyses_one: '{{remainingCount}} of {{count}} free analysis left today',
    analyses_other: '{{remainingCount}} of {{count}} free analyses left today',
    recommendations_one: '{{remainingCount}} of {{count}} free suggestion left today',
    recommendations_other: '{{remainingCount}} of {{count}} free suggestions left today',
  },
} as const;
