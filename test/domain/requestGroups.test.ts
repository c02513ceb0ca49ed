import { createDraft } from '../../src/domain/draft';
import { buildRequestList } from '../../src/domain/requestGroups';
import { buildParcel, buildRequest } from '../support/fixtures';

const buildDraft = (id: string) => createDraft(id, buildParcel(), new Date());

function describeList(input: Parameters<typeof buildRequestList>[0]): string[] {
  return buildRequestList(input).map((item) =>
    item.kind === 'header' ? `${item.key} (${item.count})` : item.key,
  );
}

test('the groups that need the user come first', () => {
  const requests = [
    buildRequest({ id: 'a', status: 'delivered' }),
    buildRequest({ id: 'b', status: 'failed' }),
  ];

  expect(describeList({ requests, drafts: [buildDraft('c')] })).toEqual([
    ...['failed (1)', 'b'],
    ...['draft (1)', 'c'],
    ...['delivered (1)', 'a'],
  ]);
});

test('a group starts with its newest request', () => {
  const requests = [
    buildRequest({ id: 'older', createdAt: '2027-01-04T08:00:00Z' }),
    buildRequest({ id: 'newer', createdAt: '2027-01-04T08:00:00.5Z' }),
  ];

  expect(describeList({ requests, drafts: [] })).toEqual(['ready_to_post (2)', 'newer', 'older']);
});

test('a draft that the server lists appears once, as a request', () => {
  const input = { requests: [buildRequest({ id: 'a' })], drafts: [buildDraft('a')] };

  expect(describeList(input)).toEqual(['ready_to_post (1)', 'a']);
});

test('a request that two pages hold appears once', () => {
  const requests = [buildRequest({ id: 'a' }), buildRequest({ id: 'a', status: 'posted' })];

  expect(describeList({ requests, drafts: [] })).toEqual(['posted (1)', 'a']);
});

test('a count includes the pages that are not loaded', () => {
  const requests = [buildRequest({ id: 'a' })];

  expect(describeList({ requests, drafts: [], countByStatus: { ready_to_post: 70 } })).toEqual([
    'ready_to_post (70)',
    'a',
  ]);
});
