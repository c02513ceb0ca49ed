import type { Request, RequestStatus } from '../../src/domain/api.gen';
import { createFakeServer, createRefusal } from './fakeServer';
import { buildRequest } from './fixtures';

const PAGE_SIZE = 50;

/** An emailed request that went through `statuses` after `submitted`, one hour apart. */
export function buildEmailRequest(statuses: RequestStatus[], overrides: Partial<Request> = {}) {
  const events = (['submitted', ...statuses] as const).map((to, index) => ({
    to,
    source: 'user' as const,
    at: new Date(Date.UTC(2027, 0, 4, 8 + index)).toISOString(),
  }));
  return buildRequest({
    channel: statuses.includes('ready_to_post') ? 'post' : 'email',
    status: statuses.at(-1) ?? 'submitted',
    sentAt: '2027-01-04T08:00:05Z',
    events,
    allowedStatuses: [],
    ...overrides,
  });
}

/** Serves `requests` by page and by ID. A test changes the responses by changing the array. */
export function createRequestServer(requests: Request[]) {
  const server = createFakeServer();
  server.on('GET /requests', ({ query }) => {
    const countByStatus: Record<string, number> = {};
    for (const { status } of requests) countByStatus[status] = (countByStatus[status] ?? 0) + 1;
    const offset = Number(query.offset ?? 0);
    const page = requests.slice(offset, offset + PAGE_SIZE);
    return { requests: page, totalCount: requests.length, countByStatus };
  });
  server.on(
    'GET /requests/{id}',
    ({ params }) =>
      requests.find(({ id }) => id === params.id) ??
      createRefusal(404, { code: 'not_found', message: 'Demande introuvable.' }),
  );
  return server;
}
