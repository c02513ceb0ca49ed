import type { Photos } from '../../src/adapters/photos/types';

// localStorage holds about 5 MB in all.
const MAX_SIDE_PX = 1200;

function getStorageKey(fileName: string): string {
  return `dev.photo.${fileName}`;
}

async function encodeAsDataUrl(uri: string): Promise<string> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  const scale = Math.min(1, MAX_SIDE_PX / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = image.width * scale;
  canvas.height = image.height * scale;
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', 0.8);
}

export const browserPhotos: Photos = {
  pickFromLibrary: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*';
      input.multiple = true;
      input.onchange = () => resolve(Array.from(input.files ?? [], URL.createObjectURL));
      input.oncancel = () => resolve([]);
      input.click();
    }),

  async store(temporaryUri) {
    const fileName = `${crypto.randomUUID()}.jpg`;
    localStorage.setItem(getStorageKey(fileName), await encodeAsDataUrl(temporaryUri));
    URL.revokeObjectURL(temporaryUri);
    return fileName;
  },

  getUri: (fileName) => localStorage.getItem(getStorageKey(fileName)) ?? '',

  delete: async (fileName) => localStorage.removeItem(getStorageKey(fileName)),
};
