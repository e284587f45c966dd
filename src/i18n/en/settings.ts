export const settings = {
  title: 'Settings',
  signedInAs: 'Signed in as',
  version: 'Bitepin {{version}}',
  sections: { app: 'App', account: 'Account' },
  plan: {
    title: 'Plan',
    names: {
      none: 'No plan yet',
      weekly: 'Weekly plan',
      monthly: 'Monthly plan',
      yearly: 'Yearly plan',
    },
    activeUntil: 'Active until {{date}}',
    endedOn: 'Ended {{date}}. Everything you saved is still here.',
    noneHint: 'Choose one to add videos and trips',
  },
  assistant: { title: 'Connect an assistant', subtitle: 'Save trips you plan with AI' },
  language: {
    title: 'Language',
    names: { device: 'Same as this phone', en: 'English', es: 'Español' },
    note: 'Emails from Bitepin use this language too.',
  },
  attributions: {
    title: 'Data and credits',
    subtitle: 'Where the places come from',
    intro: 'Bitepin finds restaurants with open data that these communities and publishers share.',
    places: 'Place data',
    art: 'Illustrations and icons',
  },
  password: {
    set: 'Set a password',
    change: 'Change password',
    title: 'Choose a password',
    intro:
      'We’ll email you a code to confirm it. Your other devices and assistants will be signed out.',
    label: 'New password',
    hint: 'At least {{min}} characters.',
    tooShort: 'Use at least {{min}} characters.',
    tooLong: 'Use at most {{max}} characters.',
    save: 'Save password',
    saved: 'Password saved',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message:
      'Your places and trips stay in your account. Their offline copies are removed from this phone.',
    unsent_one:
      '{{count}} change on this phone hasn’t reached your account yet. If you sign out now, it’s lost.',
    unsent_other:
      '{{count}} changes on this phone haven’t reached your account yet. If you sign out now, they’re lost.',
    confirmUnsent: 'Sign out anyway',
  },
  deleteAccount: {
    label: 'Delete account',
    heading: 'This removes everything',
    intro: 'All of it is erased from Bitepin and from this phone. We can’t bring it back.',
    data: {
      places: { title: 'Places and lists', subtitle: 'Links you shared stop working' },
      sources: { title: 'Videos and screenshots', subtitle: 'Everything in your Inbox' },
      trips: { title: 'Trips', subtitle: 'With their tickets and bookings' },
      purchases: { title: 'Plan and guides', subtitle: 'Access ends right away' },
    },
    activePlan:
      'Deleting your account doesn’t cancel payments. Cancel your plan where you bought it first.',
    continue: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmMessage: 'This can’t be undone.',
    confirm: 'Delete everything',
    deleted: 'Your account has been deleted',
  },
};
