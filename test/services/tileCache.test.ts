import { createTileCache } from '../../src/services/tileCache';
import { createMemoryTileStore } from '../support/fakeMapAdapter';

const FOUR_BYTES = 'tile';

function createEmptyCache() {
  const store = createMemoryTileStore();
  return { store, cache: createTileCache(store, 8), getNames: () => [...store.files.keys()] };
}

test('evicts the oldest file past the size limit', async () => {
  const { cache, getNames } = createEmptyCache();

  for (const name of ['a', 'b', 'c']) await cache.writeText(name, FOUR_BYTES);

  expect(getNames()).toEqual(['b', 'c']);
});

test('keeps a file that was read since it was saved', async () => {
  const { cache, getNames } = createEmptyCache();
  await cache.writeText('a', FOUR_BYTES);
  await cache.writeText('b', FOUR_BYTES);

  await cache.readText('a');
  await cache.writeText('c', FOUR_BYTES);

  expect(getNames()).toEqual(['a', 'c']);
});

test('counts the files of earlier launches, oldest first', async () => {
  const { store, cache, getNames } = createEmptyCache();
  store.files.set('recent', { text: FOUR_BYTES, savedAt: 2 });
  store.files.set('old', { text: FOUR_BYTES, savedAt: 1 });

  await cache.downloadFile('new', FOUR_BYTES);

  expect(getNames()).toEqual(['recent', 'new']);
});

test('counts a rewritten file once', async () => {
  const { cache, getNames } = createEmptyCache();

  for (const name of ['a', 'b', 'b']) await cache.writeText(name, FOUR_BYTES);

  expect(getNames()).toEqual(['a', 'b']);
});

test('downloads a tile once', async () => {
  const { store, cache } = createEmptyCache();
  const downloadFile = jest.spyOn(store, 'downloadFile');

  await Promise.all([cache.downloadFile('a', 'url'), cache.downloadFile('a', 'url')]);
  await cache.downloadFile('a', 'url');

  expect(downloadFile).toHaveBeenCalledTimes(1);
});

test('lists the files again after a failure', async () => {
  const { store, cache, getNames } = createEmptyCache();
  jest.spyOn(store, 'listFiles').mockRejectedValueOnce(new Error('Directory was purged'));

  await cache.writeText('a', FOUR_BYTES);
  await cache.writeText('b', FOUR_BYTES);

  expect(getNames()).toEqual(['b']);
});

test('downloads a tile again after a failure', async () => {
  const { store, cache, getNames } = createEmptyCache();
  jest.spyOn(store, 'downloadFile').mockRejectedValueOnce(new Error('Connection reset'));

  await cache.downloadFile('a', 'url');
  await cache.downloadFile('a', 'url');

  expect(getNames()).toEqual(['a']);
});
