import { Directory, File, Paths } from 'expo-file-system';

import type { TileStore } from './types';

const PARTIAL_SUFFIX = '.partial';

function getTileDirectory(): Directory {
  return new Directory(Paths.cache, 'tiles');
}

/** The `file://` URL template of a file name that holds `{z}`, `{x}` and `{y}`. */
export function getTileFileTemplate(nameTemplate: string): string {
  return `${getTileDirectory().uri.replace(/\/$/, '')}/${nameTemplate}`;
}

/** Writes under a temporary name first: an interrupted write must never be read as a tile. */
async function saveAtomically(name: string, writeFile: (file: File) => unknown): Promise<number> {
  const directory = getTileDirectory();
  // The system can purge the cache directory at any time.
  directory.create({ idempotent: true });
  const file = new File(directory, name + PARTIAL_SUFFIX);
  try {
    await writeFile(file);
  } catch (error) {
    if (file.exists) file.delete();
    throw error;
  }
  await file.move(new File(directory, name), { overwrite: true });
  return file.size;
}

export const fileTileStore: TileStore = {
  async listFiles() {
    const directory = getTileDirectory();
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => ({ name: file.name, byteCount: file.size, savedAt: file.lastModified ?? 0 }));
  },

  async readText(name) {
    const file = new File(getTileDirectory(), name);
    return file.exists ? file.text() : undefined;
  },

  writeText: (name, text) => saveAtomically(name, (file) => file.write(text)),

  downloadFile: (name, url) =>
    saveAtomically(name, (file) => File.downloadFileAsync(url, file, { idempotent: true })),

  async deleteFile(name) {
    const file = new File(getTileDirectory(), name);
    if (file.exists) file.delete();
  },

  async deleteAllFiles() {
    const directory = getTileDirectory();
    if (directory.exists) directory.delete();
  },
};
