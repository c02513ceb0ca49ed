import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import type { Deadline, Request, RequestStatus } from './api.gen';

const MIN_POLL_INTERVAL_MS = 1500;
const MAX_POLL_INTERVAL_MS = 30_000;
const POLL_BACKOFF_RATIO = 0.3;

const USER_STATUSES = [
  'ready_to_post',
  'posted',
  'taken_in_charge',
  'notified',
] satisfies RequestStatus[];

export type UserStatus = (typeof USER_STATUSES)[number];

/** The step that the server allows the user, provided that this release has a button for it. */
export function findNextStatus({ allowedStatuses }: Request): UserStatus | undefined {
  return USER_STATUSES.find((status) => allowedStatuses.includes(status));
}

/** The server allows no user step on a submitted request until its delivery report times out. */
export function isAwaitingReport(request: Request): boolean {
  return request.status === 'submitted' && request.allowedStatuses.length === 0;
}

/** The interval grows with the age of the newest awaited request. False when none is awaited. */
export function getPollInterval(requests: Request[], lastPollTime: number): number | false {
  const ages = requests
    .filter(isAwaitingReport)
    // The phone's clock may be behind the server's.
    .map((request) => Math.abs(lastPollTime - parseISO(request.createdAt).getTime()));
  if (ages.length === 0) return false;
  const interval = Math.min(...ages) * POLL_BACKOFF_RATIO;
  return Math.min(Math.max(interval, MIN_POLL_INTERVAL_MS), MAX_POLL_INTERVAL_MS);
}

/** Whether the office may have the request, and so may have replied. */
export function hasBeenSent({ status, sentAt }: Request): boolean {
  if (status === 'submitted') return sentAt !== undefined;
  return status !== 'failed' && status !== 'ready_to_post';
}

export function canAppeal({ appealDueOn }: Pick<Deadline, 'appealDueOn'>, now: Date): boolean {
  return differenceInCalendarDays(parseISO(appealDueOn), now) >= 0;
}
