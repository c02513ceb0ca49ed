import type { Request } from '../../src/domain/api.gen';
import { buildTimeline } from '../../src/domain/requestTimeline';
import { buildRequest } from '../support/fixtures';
import { buildEmailRequest } from '../support/requestFixtures';

function describeSteps(request: Request): string {
  return buildTimeline(request)
    .map(({ name, state }) => `${name}:${state}`)
    .join(' ');
}

test.each([
  [
    'a queued email',
    buildEmailRequest([], { sentAt: undefined }),
    'queued:current delivered:upcoming taken_in_charge:upcoming notified:upcoming',
  ],
  [
    'an email that awaits its report',
    buildEmailRequest([]),
    'sent:done delivered:current taken_in_charge:upcoming notified:upcoming',
  ],
  [
    'an email whose report timed out',
    buildEmailRequest([], { allowedStatuses: ['taken_in_charge'] }),
    'sent:done unreported:skipped taken_in_charge:current notified:upcoming',
  ],
  [
    'an email taken in charge without a report',
    buildEmailRequest(['taken_in_charge']),
    'sent:done unreported:skipped taken_in_charge:done notified:current',
  ],
  [
    'an email reported before its send was recorded',
    buildEmailRequest(['delivered'], { sentAt: undefined }),
    'sent:done delivered:done taken_in_charge:current notified:upcoming',
  ],
  [
    'an email marked notified',
    buildEmailRequest(['delivered', 'taken_in_charge', 'notified']),
    'sent:done delivered:done taken_in_charge:done notified:done',
  ],
  [
    'an email that the relay refused',
    buildEmailRequest(['failed'], { sentAt: undefined }),
    'failed:failed ready_to_post:current posted:upcoming taken_in_charge:upcoming notified:upcoming',
  ],
  [
    'a late bounce that continues by post',
    buildEmailRequest(['delivered', 'failed', 'ready_to_post']),
    'sent:done delivered:done failed:failed ready_to_post:done posted:current taken_in_charge:upcoming notified:upcoming',
  ],
  [
    'a postal request',
    buildRequest(),
    'ready_to_post:done posted:current taken_in_charge:upcoming notified:upcoming',
  ],
])('the timeline of %s', (_, request, expected) => {
  expect(describeSteps(request)).toBe(expected);
});

test('a past step has the date of its event', () => {
  expect(buildTimeline(buildEmailRequest(['delivered']))).toContainEqual({
    name: 'delivered',
    state: 'done',
    at: '2027-01-04T09:00:00.000Z',
  });
});
