export const paywall = {
  name: 'Pitchfinch Pro',
  title: 'Reach the person who can say yes',
  successTitle: 'You’re Pro. It’s all unlocked.',
  quotaUsed: 'No free pitches left until {{date}}.',
  benefits: {
    pitches: { title: 'Unlimited pitches', subtitle: 'Write and rewrite as often as you like' },
    contacts: { title: 'Exclusive brand contacts', subtitle: 'Name, role and direct email' },
    earlyAccess: { title: 'New brands first', subtitle: 'Pitch them before everyone else' },
  },
  plans: 'Plans',
  periods: {
    year: {
      name: 'Yearly',
      unit: 'per year',
      renewal: 'Renews at {{price}} a year until you cancel.',
    },
    month: {
      name: 'Monthly',
      unit: 'per month',
      renewal: 'Renews at {{price}} a month until you cancel.',
    },
  },
  saving: 'Save {{percent}}%',
  purchase: 'Start Pro',
  restore: 'Restore purchases',
  restoring: 'Restoring…',
  outcomes: {
    cancelled: 'Purchase cancelled. You weren’t charged.',
    nothingToRestore: 'This store account has no Pro purchase to restore.',
    unconfirmed: 'The store has your purchase, and we’re still confirming it. Try Restore shortly.',
  },
  errors: {
    plans: 'Couldn’t load the plans',
    purchase: 'The purchase didn’t go through. Try again.',
    restore: 'Couldn’t reach the store. Try again.',
  },
  unavailableTitle: 'Pro isn’t on sale yet',
  unavailableMessage: 'Your free pitches renew on the first of every month.',
  stayFree: 'Continue for free',
} as const;
