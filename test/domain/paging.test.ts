import { getNextOffset, PAGE_SIZE } from '../../src/domain/paging';

test.each([
  [PAGE_SIZE, undefined],
  [PAGE_SIZE + 1, PAGE_SIZE],
])('with %i items, the offset after the first page is %s', (totalCount, expected) => {
  expect(getNextOffset(0, totalCount)).toBe(expected);
});
