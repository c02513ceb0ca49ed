import type { common as french } from '../fr/common';

export const common: typeof french = {
  appName: 'Lopin',
  exampleParcel: 'AB 123',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  continue: 'Continue',
  loading: 'Loading',
  retry: 'Retry',
  save: 'Save',
  signOut: 'Sign out',
  notificationChannel: 'Requests and alerts',
  offline: 'You are offline. This is the latest saved data.',
  tabs: { map: 'Map', requests: 'Requests', watchlist: 'Watchlist', account: 'Account' },
  error: {
    title: 'Unable to load',
    connectionTitle: 'No connection',
    connection: 'Lopin cannot be reached. Check your connection, then try again.',
    unexpected: 'Something went wrong. Try again in a moment.',
    storage: 'Saving on this phone failed. Free up some space, then try again.',
  },
};
