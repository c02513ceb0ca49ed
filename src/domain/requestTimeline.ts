import type { Request, RequestStatus } from './api.gen';
import { isAwaitingReport } from './requestTracking';

type EventName = Exclude<RequestStatus, 'submitted'>;

type PastStep = { name: EventName | 'sent'; state: 'done' | 'failed'; at: string };

type UndatedStep = {
  name: Exclude<EventName, 'failed'> | 'queued' | 'unreported';
  state: 'current' | 'upcoming' | 'skipped';
};

export type TimelineStep = PastStep | UndatedStep;

function findEventTime(request: Request, status: RequestStatus): string | undefined {
  return request.events.find((event) => event.to === status)?.at;
}

function buildStep(request: Request, name: Exclude<EventName, 'failed'>): TimelineStep {
  const at = findEventTime(request, name);
  return at ? { name, state: 'done', at } : { name, state: 'upcoming' };
}

function buildEmailSteps(request: Request): TimelineStep[] {
  const deliveredAt = findEventTime(request, 'delivered');
  const failedAt = findEventTime(request, 'failed');
  // A delivery report can arrive before the server has recorded the send.
  const sentAt = request.sentAt ?? deliveredAt;
  const steps: TimelineStep[] = [];

  if (sentAt) steps.push({ name: 'sent', state: 'done', at: sentAt });
  else if (!failedAt) steps.push({ name: 'queued', state: 'upcoming' });

  if (deliveredAt || isAwaitingReport(request)) steps.push(buildStep(request, 'delivered'));
  else if (!failedAt) steps.push({ name: 'unreported', state: 'skipped' });

  if (failedAt) steps.push({ name: 'failed', state: 'failed', at: failedAt });
  return steps;
}

/** The past and future steps of a request. A failed email continues on the postal route. */
export function buildTimeline(request: Request): TimelineStep[] {
  const hasFailed = findEventTime(request, 'failed') !== undefined;
  const steps: TimelineStep[] = [];
  if (request.channel === 'email' || hasFailed) steps.push(...buildEmailSteps(request));
  if (request.channel === 'post' || hasFailed) {
    steps.push(buildStep(request, 'ready_to_post'), buildStep(request, 'posted'));
  }
  steps.push(buildStep(request, 'taken_in_charge'), buildStep(request, 'notified'));

  const currentStep = steps.find((step) => step.state === 'upcoming');
  if (currentStep) currentStep.state = 'current';
  return steps;
}
