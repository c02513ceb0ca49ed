import { createApi, unwrap } from '../../src/services/client';
import { ApiError, ConnectionError } from '../../src/services/errors';
import { createQueryClient } from '../../src/services/queryClient';
import { createFakeServer, createRefusal, withholdResponse } from '../support/fakeServer';

function createTestApi() {
  const server = createFakeServer();
  globalThis.fetch = server.fetch;
  const session = new AbortController();
  const api = createApi({
    baseUrl: 'https://api.lopin.example',
    token: 'token',
    getLanguage: () => 'fr',
    signal: session.signal,
    onUnauthorized: () => {},
  });
  return { server, session, api, getAccount: () => unwrap(api.GET('/me')) };
}

afterEach(() => jest.restoreAllMocks());

test('a refusal is an ApiError with the fields of the response', async () => {
  const { server, getAccount } = createTestApi();
  const refusal = { code: 'invalid', message: 'Refusé.', field: 'city' };
  server.on('GET /me', createRefusal(400, refusal));
  const error = await getAccount().catch((cause) => cause);

  expect(error).toBeInstanceOf(ApiError);
  expect(error).toMatchObject({ status: 400, ...refusal });
});

test.each([
  ['an error page from a proxy', 502],
  ['a captive portal page', 200],
])('%s is a ConnectionError', async (_, status) => {
  const { server, getAccount } = createTestApi();
  server.on('GET /me', new Response('<html></html>', { status }));

  await expect(getAccount()).rejects.toBeInstanceOf(ConnectionError);
});

test('a PDF shorter than its Content-Length is a ConnectionError', async () => {
  const { server, api } = createTestApi();
  const headers = { 'Content-Length': '1000' };
  server.on('GET /requests/{id}/pdf', new Response(new Uint8Array(400), { headers }));
  const params = { path: { id: 'request-id' } };
  const call = unwrap(api.GET('/requests/{id}/pdf', { params, parseAs: 'arrayBuffer' }));

  await expect(call).rejects.toBeInstanceOf(ConnectionError);
});

test('a call times out after 15 seconds', async () => {
  const { server, getAccount } = createTestApi();
  const timeout = new AbortController();
  const createTimeout = jest.spyOn(AbortSignal, 'timeout').mockReturnValue(timeout.signal);
  server.on('GET /me', withholdResponse);
  const call = getAccount();
  timeout.abort();

  await expect(call).rejects.toMatchObject({ name: 'ConnectionError', isTimeout: true });
  expect(createTimeout).toHaveBeenCalledWith(15_000);
});

test('the end of the session aborts a call in flight', async () => {
  const { server, session, getAccount } = createTestApi();
  server.on('GET /me', withholdResponse);
  const call = getAccount();
  session.abort();

  await expect(call).rejects.toBeInstanceOf(ConnectionError);
});

test.each([
  [404, 1],
  [503, 2],
])('a query refused with %i is sent %i times', async (status, expectedCount) => {
  const { server, getAccount } = createTestApi();
  server.on('GET /me', createRefusal(status, { code: 'refused', message: 'Refusé.' }));
  void createQueryClient().prefetchQuery({ queryKey: ['account'], queryFn: getAccount });
  await jest.runAllTimersAsync();

  expect(server.calls).toHaveLength(expectedCount);
});
