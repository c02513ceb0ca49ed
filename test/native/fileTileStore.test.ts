import { File } from 'expo-file-system';

import { fileTileStore } from '../../src/adapters/map/fileTileStore';

const TILE_URL = 'https://tiles.example/1.png';
const listNames = async () => (await fileTileStore.listFiles()).map(({ name }) => name);

afterEach(async () => {
  jest.restoreAllMocks();
  await fileTileStore.deleteAllFiles();
});

test('reads back the latest text of a tile', async () => {
  await fileTileStore.writeText('tile.json', 'first');
  await fileTileStore.writeText('tile.json', 'second');

  expect(await fileTileStore.readText('tile.json')).toBe('second');
});

test('deletes one tile', async () => {
  await fileTileStore.writeText('first.json', 'tile');
  await fileTileStore.writeText('second.json', 'tile');

  await fileTileStore.deleteFile('first.json');

  expect(await listNames()).toEqual(['second.json']);
});

test('deletes every tile', async () => {
  await fileTileStore.writeText('tile.json', 'tile');

  await fileTileStore.deleteAllFiles();

  expect(await listNames()).toEqual([]);
});

test('reads a missing tile as undefined', async () => {
  expect(await fileTileStore.readText('tile.json')).toBeUndefined();
});

test('lists a downloaded tile with its size', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file: File) => {
    file.write('image');
    return file;
  });

  expect(await fileTileStore.downloadFile('tile.png', TILE_URL)).toBe(5);
  expect(await fileTileStore.listFiles()).toMatchObject([{ name: 'tile.png', byteCount: 5 }]);
});

test('keeps nothing of an interrupted download', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file: File) => {
    file.write('ima');
    throw new Error('Connection reset');
  });

  await expect(fileTileStore.downloadFile('tile.png', TILE_URL)).rejects.toThrow('reset');

  expect(await listNames()).toEqual([]);
});
