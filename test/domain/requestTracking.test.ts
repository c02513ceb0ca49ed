import { canAppeal, getPollInterval, hasBeenSent } from '../../src/domain/requestTracking';
import { buildRequest } from '../support/fixtures';
import { buildEmailRequest } from '../support/requestFixtures';

const awaited = buildEmailRequest([]);
const createdTime = Date.parse(awaited.createdAt);

test.each([
  [0, 1500],
  [20, 6000],
  [3600, 30_000],
  [-3600, 30_000],
])('%i s after the submit, the poll interval is %i ms', (ageSeconds, expected) => {
  expect(getPollInterval([awaited], createdTime + ageSeconds * 1000)).toBe(expected);
});

test.each([
  ['delivered', buildEmailRequest(['delivered'])],
  ['past its report timeout', buildEmailRequest([], { allowedStatuses: ['taken_in_charge'] })],
  ['postal', buildRequest()],
])('a request that is %s is not polled', (_, request) => {
  expect(getPollInterval([request], createdTime)).toBe(false);
});

test.each([
  ['queued', false, buildEmailRequest([], { sentAt: undefined })],
  ['failed', false, buildEmailRequest(['failed'])],
  ['ready to post', false, buildRequest()],
  ['emailed', true, awaited],
  ['posted', true, buildRequest({ status: 'posted' })],
])('hasBeenSent of a request that is %s is %s', (_, expected, request) => {
  expect(hasBeenSent(request)).toBe(expected);
});

test.each([
  ['2027-03-01T23:59', true],
  ['2027-03-02T00:00', false],
])('at %s, canAppeal of an appeal due on 1 March is %s', (now, expected) => {
  expect(canAppeal({ appealDueOn: '2027-03-01' }, new Date(now))).toBe(expected);
});
