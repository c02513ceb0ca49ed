import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { nativePhotos } from '../../src/adapters/photos/nativePhotos';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const saveAsync = jest.fn();

function writeCacheFile(name, content) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file;
}

const createCapture = () => writeCacheFile('capture.jpg', 'pixels and GPS tags');

function mockImageSize(size) {
  ImageManipulator.manipulate.mockReturnValue({
    resize: (newSize) => (size = newSize),
    renderAsync: async () => ({ ...size, saveAsync, release() {} }),
    release() {},
  });
}

beforeEach(() => {
  saveAsync.mockReset();
  saveAsync.mockImplementation(async () => ({ uri: writeCacheFile('encoded.jpg', 'pixels').uri }));
  mockImageSize({ width: 3024, height: 4032 });
});

test('stores the re-encoded image instead of the original with its EXIF tags', async () => {
  const capture = createCapture();

  const fileName = await nativePhotos.store(capture.uri);

  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(capture.uri);
  expect(await new File(nativePhotos.getUri(fileName)).text()).toBe('pixels');
});

test.each([
  [{ width: 6144, height: 8192 }, { height: 4096 }],
  [{ width: 8192, height: 6144 }, { width: 4096 }],
])('reduces the longer side of a photo of %j to %j', async (size, expectedSize) => {
  mockImageSize(size);

  await nativePhotos.store(createCapture().uri);

  expect(saveAsync.mock.contexts).toMatchObject([expectedSize]);
});

test('keeps the size of a 12-megapixel photo', async () => {
  await nativePhotos.store(createCapture().uri);

  expect(saveAsync.mock.contexts).toMatchObject([{ width: 3024, height: 4032 }]);
});

test('stores a photo in the directory that backups exclude', async () => {
  const fileName = await nativePhotos.store(createCapture().uri);

  expect(new File(Paths.document, 'reply-photos', fileName).exists).toBe(true);
});

test('leaves no copy in the cache', async () => {
  await nativePhotos.store(createCapture().uri);

  expect(Paths.cache.list()).toEqual([]);
});

test('deletes the temporary copy when encoding fails', async () => {
  const capture = createCapture();
  saveAsync.mockRejectedValue(new Error('disk full'));

  await expect(nativePhotos.store(capture.uri)).rejects.toThrow('disk full');

  expect(capture.exists).toBe(false);
});

test('deletes a photo and keeps its directory', async () => {
  const fileName = await nativePhotos.store(createCapture().uri);

  await nativePhotos.delete(fileName);

  expect(new File(nativePhotos.getUri(fileName)).exists).toBe(false);
  expect(new Directory(Paths.document, 'reply-photos').exists).toBe(true);
});

test('accepts the deletion of a missing photo', async () => {
  await expect(nativePhotos.delete('missing.jpg')).resolves.toBeUndefined();
});

test('returns every picked photo', async () => {
  const assets = [{ uri: 'file:///1.jpg' }, { uri: 'file:///2.jpg' }];
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });

  expect(await nativePhotos.pickFromLibrary()).toEqual(['file:///1.jpg', 'file:///2.jpg']);
});

test('returns no photo when the picker is cancelled', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativePhotos.pickFromLibrary()).toEqual([]);
});
