import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { Photos } from './types';

const JPEG_QUALITY = 0.85;
/** The viewer decodes every pixel, and Android crashes when it draws a bitmap of over 100 MB. */
const MAX_SIDE_PX = 4096;

// plugins/withPhotoBackupExclusion.js flags this directory at launch. Never delete the directory:
// a recreated one would be backed up until the next launch.
function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'reply-photos');
}

async function renderWithinMaxSide(context: ImageManipulatorContext) {
  const image = await context.renderAsync();
  const { width, height } = image;
  if (Math.max(width, height) <= MAX_SIDE_PX) return image;
  image.release();
  context.resize(width > height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX });
  return context.renderAsync();
}

/** Writes the pixels of `uri` to a new cache file, which has no EXIF tag and so no GPS position. */
async function encodeWithoutMetadata(uri: string): Promise<File> {
  const context = ImageManipulator.manipulate(uri);
  const image = await renderWithinMaxSide(context);
  try {
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return new File(result.uri);
  } finally {
    // A decoded photo holds tens of megabytes that the JavaScript collector does not see.
    image.release();
    context.release();
  }
}

function deleteIfPresent(file: File) {
  if (file.exists) file.delete();
}

export const nativePhotos: Photos = {
  async pickFromLibrary() {
    const result = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
    });
    return result.canceled ? [] : result.assets.map((asset) => asset.uri);
  },

  async store(temporaryUri) {
    try {
      const directory = getPhotoDirectory();
      directory.create({ idempotent: true });
      const fileName = `${randomUUID()}.jpg`;
      const encodedFile = await encodeWithoutMetadata(temporaryUri);
      await encodedFile.move(new File(directory, fileName));
      return fileName;
    } finally {
      deleteIfPresent(new File(temporaryUri));
    }
  },

  getUri: (fileName) => new File(getPhotoDirectory(), fileName).uri,

  async delete(fileName) {
    deleteIfPresent(new File(getPhotoDirectory(), fileName));
  },
};
