import type { watch as french } from '../fr/watch';

export const watch: typeof french = {
  added: 'You are now watching {{parcel}}.',
  removed: 'You are no longer watching {{parcel}}.',
  removalFailed: 'The parcel could not be removed. It is still being watched.',
  undo: 'Undo',
  unwatch: 'Stop watching {{parcel}}',
  watches: 'Watched parcels',
  checked: 'Checked {{moment}}',
  inactive: 'Paused',
  openMap: 'Open the map',
  tabLabel_one: 'Watchlist, {{count}} unread alert',
  tabLabel_other: 'Watchlist, {{count}} unread alerts',
  empty: {
    title: 'No watched parcel',
    message: 'Pick a parcel on the map, then tap “Watch”.',
  },
  lapsed: {
    title: 'Your subscription has ended.',
    message: 'Your parcels are kept, but they are not being checked.',
  },
  pushDisabled: 'Notifications are off: your alerts only appear here.',
  alerts: {
    title: 'Alerts',
    recent: 'Recent alerts',
    showAll: 'See all alerts',
    showOlder: 'Show older alerts',
    markAllRead: 'Mark all as read',
    unread: 'Unread',
    unreadLabel_one: 'Alerts, {{count}} unread',
    unreadLabel_other: 'Alerts, {{count}} unread',
    new_sale: 'New sale',
    zoning_change: 'The zoning has changed',
    emptyTitle: 'No alert',
    emptyMessage: 'A sale or a zoning change on a watched parcel will appear here.',
    openWatchlist: 'Open the Watchlist',
  },
};
