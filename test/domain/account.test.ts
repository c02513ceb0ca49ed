import { getLastValidDay } from '../../src/domain/credit';
import { getSubscriptionState, isRenewalDue } from '../../src/domain/entitlement';
import { getInitials } from '../../src/domain/initials';

const NOW = new Date('2027-01-10T12:00:00Z');

test.each([
  ['none', { watchActive: false }],
  ['active', { watchActive: true, expiresAt: '2027-02-01T00:00:00Z' }],
  ['lapsed', { watchActive: false, expiresAt: '2027-01-01T00:00:00Z' }],
])('the subscription state is %s for %j', (expected, entitlement) => {
  expect(getSubscriptionState(entitlement)).toBe(expected);
});

test.each([
  [false, { watchActive: false }],
  [false, { watchActive: true, expiresAt: '2027-01-11T13:00:00Z' }],
  [true, { watchActive: true, expiresAt: '2027-01-11T11:00:00Z' }],
  [true, { watchActive: false, expiresAt: '2027-01-01T00:00:00Z' }],
])('isRenewalDue is %s for %j', (expected, entitlement) => {
  expect(isRenewalDue(entitlement, NOW)).toBe(expected);
});

test.each([
  ['2027-01-31T23:00:00Z', '2027-01-31'],
  ['2027-07-01T00:00:00+02:00', '2027-06-30'],
])('a credit that expires at %s lasts until %s', (expiresAt, expected) => {
  expect(getLastValidDay(expiresAt)).toBe(expected);
});

test.each([
  ['Anne-Marie de La Tour', 'AT'],
  ['  élise  ', 'É'],
  ['', ''],
])('the initials of "%s" are "%s"', (fullName, expected) => {
  expect(getInitials(fullName)).toBe(expected);
});
