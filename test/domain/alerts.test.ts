import { collectAlerts, markPageRead } from '../../src/domain/alerts';
import { buildAlert } from '../support/watchFixtures';

const first = buildAlert({ id: 'first', watchId: 'a' });
const second = buildAlert({ id: 'second', watchId: 'b' });
const page = { alerts: [first, second], totalCount: 5, unreadCount: 4 };

test('an alert that two pages hold is listed once', () => {
  const { alerts } = collectAlerts([page, { ...page, alerts: [second] }], []);

  expect(alerts).toEqual([first, second]);
});

test('the alerts of a hidden watch are neither listed nor counted', () => {
  expect(collectAlerts([page], ['a'])).toEqual({ alerts: [second], unreadCount: 3 });
});

test('marking one alert leaves the others unread', () => {
  expect(markPageRead(page, 'first')).toMatchObject({
    alerts: [{ read: true }, { read: false }],
    unreadCount: 3,
  });
});

test('marking all alerts also clears the count of pages that are not loaded', () => {
  expect(markPageRead(page, undefined)).toMatchObject({
    alerts: [{ read: true }, { read: true }],
    unreadCount: 0,
  });
});
