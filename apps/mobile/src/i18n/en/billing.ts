export const billing = {
  premium: 'Premium',
  remaining: {
    analyses_one: '{{remainingCount}} of {{count}} free analysis left today',
    analyses_other: '{{remainingCount}} of {{count}} free analyses left today',
    recommendations_one: '{{remainingCount}} of {{count}} free suggestion left today',
    recommendations_other: '{{remainingCount}} of {{count}} free suggestions left today',
  },
  paywall: {
    exhausted: {
      analyses: 'You’ve used today’s free analyses. They start again at {{time}}.',
      recommendations: 'You’ve used today’s free suggestions. They start again at {{time}}.',
    },
    headline: 'No daily limit',
    benefit: 'Analyze photos and get meal ideas as often as you like. Everything else is already free.',
    plans: 'Plans',
    periods: { monthly: 'Monthly', yearly: 'Yearly' },
    prices: { monthly: '{{price}} a month', yearly: '{{price}} a year' },
    saving: 'Save {{percent}}%',
    renewalTerms:
      'Your store account is charged {{price}}. The plan renews automatically unless you cancel it in the store at least 24 hours before the period ends.',
    subscribe: 'Subscribe for {{price}}',
    typeThisMeal: 'Keep photos and type it in',
    typeAMeal: 'Log a meal by hand',
    phoneOnly: 'Subscribing happens in the phone app. Premium then works here too, on the same account.',
    noPlans: 'The store isn’t offering any plans right now.',
    termsUrl: 'Terms of use',
    privacyUrl: 'Privacy policy',
  },
  restore: 'Restore purchases',
  outcomes: {
    active: 'Premium is on. Thank you!',
    inactive: 'No active subscription was found for this account.',
    pending: 'The store is still confirming your payment. Premium starts as soon as it does.',
    unconfirmed:
      'Your purchase went through, but we couldn’t confirm it yet. We’ll try again when you next open the app, or you can tap Restore purchases.',
  },
  settings: {
    title: 'Subscription',
    activeUntil: 'Active until {{date}}',
    free: 'Free plan',
    freeLimit: 'Analyses and suggestions: {{dailyLimit}} of each a day',
    seePlans: 'See Premium plans',
    manage: 'Manage subscription',
  },
} as const;
