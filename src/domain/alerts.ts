import type { Alert } from './api.gen';
import { mergePages } from './paging';

/** The counts cover every page. */
export type AlertPage = { alerts: Alert[]; totalCount: number; unreadCount: number };

/** Joins `pages`, without the alerts of `hiddenWatchIds`. */
export function collectAlerts(pages: AlertPage[], hiddenWatchIds: string[]) {
  const loadedAlerts = mergePages(pages.map((page) => page.alerts));
  const isHidden = (alert: Alert) => hiddenWatchIds.includes(alert.watchId);
  const hiddenUnreadCount = loadedAlerts.filter((alert) => isHidden(alert) && !alert.read).length;
  return {
    alerts: loadedAlerts.filter((alert) => !isHidden(alert)),
    unreadCount: (pages[0]?.unreadCount ?? 0) - hiddenUnreadCount,
  };
}

/** Marks the unread alert `alertId` as read, or every alert when it is undefined. */
export function markPageRead(page: AlertPage, alertId: string | undefined): AlertPage {
  const isAll = alertId === undefined;
  return {
    ...page,
    alerts: page.alerts.map((alert) =>
      isAll || alert.id === alertId ? { ...alert, read: true } : alert,
    ),
    unreadCount: isAll ? 0 : Math.max(0, page.unreadCount - 1),
  };
}
