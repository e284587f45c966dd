export const paywall = {
  titles: {
    first: 'Never lose a craving',
    change: 'Change your plan',
    expired: 'Your plan has ended',
  },
  benefits: {
    videos: 'Finds the place behind the video',
    screenshots: 'Reads your screenshots too',
    offline: 'Lists and trips that work offline',
  },
  plansLabel: 'Plans',
  plans: {
    yearly: {
      name: 'Yearly',
      period: 'a year',
      continue: 'Continue with Yearly',
      activated: 'Your yearly plan is active',
    },
    monthly: {
      name: 'Monthly',
      period: 'a month',
      continue: 'Continue with Monthly',
      activated: 'Your monthly plan is active',
    },
    weekly: {
      name: 'Weekly',
      period: 'a week',
      continue: 'Continue with Weekly',
      activated: 'Your weekly plan is active',
    },
  },
  quota: '{{limit}} videos a month',
  savings: 'Save {{percent}}%',
  current: 'Current',
  availableFrom: 'Available from {{date}}',
  alreadyActive: 'This is your plan',
  terms: '{{price}} {{period}}. Cancel any time.',
  failures: {
    cancelled: { title: 'Purchase cancelled', message: 'You haven’t been charged.' },
    unavailable: {
      title: 'Purchases aren’t available',
      message: 'You haven’t been charged. Try again later.',
    },
    refused: { title: 'Payment declined', message: 'Check your payment method and try again.' },
  },
  unsent: {
    title: 'Your purchase is safe',
    message: 'We couldn’t activate it yet. We’ll keep trying, and you won’t pay twice.',
    retry: 'Try now',
  },
  restore: {
    label: 'Restore purchases',
    nothing: 'We found no purchases to restore.',
    guidesOnly: 'Your guides are restored. We found no active plan.',
    cancelled: 'Restore cancelled.',
    unavailable: 'Purchases can’t be restored right now. Try again later.',
    refused: 'The store declined to restore your purchases.',
  },
};
