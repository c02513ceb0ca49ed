import type { account as french } from '../fr/account';

export const account: typeof french = {
  balance: {
    available_one: 'request available',
    available_other: 'requests available',
    free_one: 'Free, until {{date}}',
    free_other: 'Including a free one, until {{date}}',
    noExpiry: 'No expiry date',
    empty: 'The next free one arrives on the 1st',
    add: 'Add',
    addLabel: 'Add a request',
  },
  quota: {
    week: 'Last 7 days',
    month: 'This month',
    label_one: '{{title}}: {{count}} request out of {{limit}}',
    label_other: '{{title}}: {{count}} requests out of {{limit}}',
  },
  profile: {
    title: 'My profile',
    editLabel: 'Edit my profile, {{name}}, {{email}}',
    introduction:
      'These details will appear on your next requests. Those already signed do not change.',
    saved: 'Profile saved.',
    discardTitle: 'Discard your changes?',
    discardMessage: 'What you typed will not be saved.',
    discard: 'Discard',
    keepEditing: 'Keep editing',
  },
  settings: {
    title: 'Settings',
    subtitle: 'Language, my data',
    notifications: 'Notifications',
    enabled: 'On',
    disabled: 'Off',
    purpose:
      'Lopin tells you when a request is delivered, fails or reaches its deadline, and when a watched parcel changes.',
    enable: 'Turn on notifications',
    openSystemSettings: 'Open phone settings',
    language: 'Language',
    languages: { device: 'Same as the phone', fr: 'Français', en: 'English' },
    data: 'My data',
  },
  export: {
    description:
      'A JSON file with everything that Lopin keeps about you: profile, requests, purchases and watches.',
    action: 'Export my data',
    fileName: 'lopin-my-data.json',
  },
  deletion: {
    title: 'Delete my account',
    header: 'Account deletion',
    warningTitle: 'Deletion is permanent.',
    warning: 'Requests already sent are not withdrawn: the office will reply to you directly.',
    erased: 'What will be deleted',
    profile: {
      title: 'Profile and requests',
      description: 'With their tracking, their PDFs and your drafts.',
    },
    credits: { title: 'Balance and purchases', description: 'Unused requests are lost.' },
    watches: { title: 'Watchlist', description: 'Your watched parcels and their alerts.' },
    subscriptionTitle: 'A subscription does not stop by itself.',
    subscription:
      'If you have one, cancel it in the App Store or Google Play, under Subscriptions.',
    retained:
      'All that remains is the receipt numbers, without your name, and for 31 days a fingerprint of your email, used to enforce the legal limits.',
    offline: 'A connection is needed to delete the account.',
    confirmTitle: 'Delete your account?',
    confirmMessage: 'The account {{email}} and its data cannot be recovered.',
    confirm: 'Delete permanently',
    photosTitle_one: 'Delete your photo too?',
    photosTitle_other: 'Delete your {{count}} photos too?',
    photosMessage:
      'Reply photos exist only on this phone and will be erased with the account. Cancel if you want to read them again first.',
    photosConfirm: 'Delete the photos and the account',
    done: 'Your account has been deleted.',
  },
};
