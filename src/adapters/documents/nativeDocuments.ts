import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { getDocumentType } from './documentType';
import type { Documents } from './types';

/** The modules reject with these codes when the user dismisses their dialog. */
const CANCELLATION_CODES = [
  'ERR_PRINT_INCOMPLETE', // iOS print dialog
  'ERR_FILE_PICKING_CANCELLED', // iOS directory picker
  'ERR_PICKER_CANCELLED', // Android directory picker
];

function isCancellation(error: unknown): boolean {
  return CANCELLATION_CODES.some((code) => code === (error as { code?: string }).code);
}

function getAccountDirectory(accountId: string): Directory {
  return new Directory(Paths.cache, 'documents', accountId);
}

/** Numbers `file.name` when `directory` has it already, because iOS then refuses to create it. */
function findAvailableName(directory: Directory, file: File): string {
  const existingNames = new Set(directory.list().map((entry) => entry.name));
  const stem = Paths.basename(file.name, file.extension);
  let name = file.name;
  for (let copyNumber = 2; existingNames.has(name); copyNumber++) {
    name = `${stem}-${copyNumber}${file.extension}`;
  }
  return name;
}

export const nativeDocuments: Documents = {
  async write(accountId, fileName, bytes) {
    const file = new File(getAccountDirectory(accountId), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    return file.uri;
  },

  async find(accountId, fileName) {
    const file = new File(getAccountDirectory(accountId), fileName);
    // A write that failed on a full disk leaves an empty file.
    return file.exists && file.size > 0 ? file.uri : null;
  },

  async print(uri) {
    try {
      await printAsync({ uri });
    } catch (error) {
      if (!isCancellation(error)) throw error;
    }
  },

  share: (uri) => shareAsync(uri, getDocumentType(uri)),

  async save(uri) {
    const file = new File(uri);
    const bytes = await file.bytes();
    try {
      const directory = await Directory.pickDirectoryAsync();
      const name = findAvailableName(directory, file);
      directory.createFile(name, getDocumentType(name).mimeType).write(bytes);
      return 'saved';
    } catch (error) {
      if (isCancellation(error)) return 'cancelled';
      throw error;
    }
  },

  async eraseAccount(accountId) {
    const directory = getAccountDirectory(accountId);
    if (directory.exists) directory.delete();
  },
};
