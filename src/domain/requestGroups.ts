import { compareDesc } from 'date-fns/compareDesc';

import type { Request, RequestStatus } from './api.gen';
import type { Draft } from './draft';

type Group = RequestStatus | 'draft';

/** The groups that need the user come first. The server pages its statuses in the same order. */
const GROUPS: Group[] = [
  'failed',
  'ready_to_post',
  'draft',
  'submitted',
  'posted',
  'delivered',
  'taken_in_charge',
  'notified',
];

export type RequestListItem =
  | { kind: 'header'; key: Group; count: number }
  | { kind: 'request'; key: string; request: Request }
  | { kind: 'draft'; key: string; draft: Draft };

type Input = {
  requests: Request[];
  drafts: Draft[];
  /** The server's counts, while `requests` lacks some pages. */
  countByStatus?: Record<string, number>;
};

/** Flattens the groups into headers and rows, newest first in a group. */
export function buildRequestList({ requests, drafts, countByStatus }: Input): RequestListItem[] {
  // Pages overlap when a request changes status between two fetches.
  const requestsById = new Map(requests.map((request) => [request.id, request]));

  function buildRows(group: Group): RequestListItem[] {
    if (group === 'draft') {
      return drafts
        .filter((draft) => !requestsById.has(draft.id))
        .map((draft) => ({ kind: 'draft', key: draft.id, draft }));
    }
    return [...requestsById.values()]
      .filter((request) => request.status === group)
      .sort((first, second) => compareDesc(first.createdAt, second.createdAt))
      .map((request) => ({ kind: 'request', key: request.id, request }));
  }

  return GROUPS.flatMap((group): RequestListItem[] => {
    const rows = buildRows(group);
    const count = Math.max(rows.length, countByStatus?.[group] ?? 0);
    return rows.length === 0 ? [] : [{ kind: 'header', key: group, count }, ...rows];
  });
}
