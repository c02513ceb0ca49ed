import { createApi } from '../../src/services/client';
import { restoreReceipts, submitGrant } from '../../src/services/grants';
import { usePendingGrantStore } from '../../src/stores/pendingGrants';
import { createFakeAdapters } from '../support/fakeAdapters';
import { createFakeServer, createRefusal, dropConnection } from '../support/fakeServer';

const RECEIPT = { kind: 'receipt', proof: 'first' } as const;
const REWARD = { kind: 'reward', proof: 'reward-id' } as const;
const PURCHASE = {
  id: '1',
  productId: 'single_request',
  purchasedAt: '2027-01-04T08:12:00Z',
} as const;

const createCodeRefusal = (status: number, code: string) =>
  createRefusal(status, { code, message: code });
const listPendingGrants = () => usePendingGrantStore.getState().grants;

function createContext(receipts = ['first']) {
  const server = createFakeServer();
  const { apiUrl, billing } = createFakeAdapters({ receipts });
  globalThis.fetch = server.fetch;
  const session = new AbortController();
  const api = createApi({
    baseUrl: apiUrl,
    getLanguage: () => 'fr',
    signal: session.signal,
    onUnauthorized: jest.fn(),
  });
  return { server, session, api, billing, signal: session.signal };
}

beforeEach(() => usePendingGrantStore.setState({ grants: [] }));

test('a granted receipt is not kept', async () => {
  const context = createContext();
  context.server.on('POST /purchases', PURCHASE);

  expect(await submitGrant(context, RECEIPT)).toBe('granted');
  expect(listPendingGrants()).toEqual([]);
});

test('a purchase that ends after its session is not left for the next account', async () => {
  const context = createContext();
  context.session.abort();
  await submitGrant(context, RECEIPT);

  expect(listPendingGrants()).toEqual([]);
});

test.each([
  ['a dropped connection', dropConnection],
  ['a server error', createCodeRefusal(500, 'internal')],
  ['an expired session', createCodeRefusal(401, 'unauthorized')],
  ['a rate limit', createCodeRefusal(429, 'rate_limited')],
])('a receipt is kept after %s', async (_name, reply) => {
  const context = createContext();
  context.server.on('POST /purchases', reply);

  expect(await submitGrant(context, RECEIPT)).toBe('pending');
  expect(listPendingGrants()).toEqual([RECEIPT]);
});

test('a receipt is kept when the store cannot validate it', async () => {
  const context = createContext();
  context.server.on('POST /purchases', PURCHASE);
  context.billing.validate.mockRejectedValue(new Error('The store is unreachable.'));

  expect(await submitGrant(context, RECEIPT)).toBe('pending');
  expect(listPendingGrants()).toEqual([RECEIPT]);
});

test('a purchase is not acknowledged to the store before the server has granted it', async () => {
  const context = createContext();
  context.server.on('POST /purchases', dropConnection);

  await submitGrant(context, RECEIPT);

  expect(context.billing.validate).not.toHaveBeenCalled();
});

test('a receipt that the server refuses is reported and dropped', async () => {
  const context = createContext();
  context.server.on('POST /purchases', createCodeRefusal(409, 'receipt_already_used'));

  await expect(submitGrant(context, RECEIPT)).rejects.toThrow('receipt_already_used');
  expect(listPendingGrants()).toEqual([]);
});

test('a video that the ad provider has not yet confirmed is kept', async () => {
  const context = createContext();
  context.server.on('POST /rewards/{id}/claim', createCodeRefusal(409, 'reward_not_confirmed'));

  expect(await submitGrant(context, REWARD)).toBe('pending');
  expect(listPendingGrants()).toEqual([REWARD]);
});

test('an expired reward is dropped', async () => {
  const context = createContext();
  context.server.on('POST /rewards/{id}/claim', createCodeRefusal(404, 'not_found'));

  expect(await submitGrant(context, REWARD)).toBe('failed');
  expect(listPendingGrants()).toEqual([]);
});

test('a restore continues after a refused receipt', async () => {
  const context = createContext(['first', 'second']);
  context.server.on('POST /purchases', ({ body }) =>
    body.receipt === 'first' ? createCodeRefusal(409, 'receipt_already_used') : PURCHASE,
  );

  expect(await restoreReceipts(context)).toEqual([PURCHASE]);
});

test('a restore whose receipts all belong to another account says so', async () => {
  const context = createContext();
  context.server.on('POST /purchases', createCodeRefusal(409, 'receipt_already_used'));

  await expect(restoreReceipts(context)).rejects.toThrow('receipt_already_used');
});
