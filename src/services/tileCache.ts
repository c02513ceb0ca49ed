import type { TileStore } from '../adapters/map/types';

const MAX_BYTE_COUNT = 100 * 1024 * 1024;

export type TileCache = ReturnType<typeof createTileCache>;

/** Keeps the files of `store` under `maxByteCount` by deleting the least recently used first. */
export function createTileCache(store: TileStore, maxByteCount = MAX_BYTE_COUNT) {
  /** File sizes by name. A Map iterates in insertion order, so the oldest file comes first. */
  const byteCounts = new Map<string, number>();
  const pendingNames = new Set<string>();
  let totalByteCount = 0;
  let indexing: Promise<void> | undefined;

  function markUsed(name: string, byteCount: number) {
    totalByteCount += byteCount - (byteCounts.get(name) ?? 0);
    byteCounts.delete(name);
    byteCounts.set(name, byteCount);
  }

  async function buildIndex() {
    const files = await store.listFiles();
    files.sort((a, b) => a.savedAt - b.savedAt);
    for (const { name, byteCount } of files) markUsed(name, byteCount);
  }

  /** Builds the index once, unless that fails. */
  function loadIndex(): Promise<void> {
    indexing ??= buildIndex().catch((error) => {
      indexing = undefined;
      throw error;
    });
    return indexing;
  }

  async function evictOldest() {
    for (const [name, byteCount] of byteCounts) {
      if (totalByteCount <= maxByteCount) return;
      byteCounts.delete(name);
      totalByteCount -= byteCount;
      await store.deleteFile(name);
    }
  }

  async function saveFile(name: string, writeFile: () => Promise<number>) {
    if (pendingNames.has(name)) return;
    pendingNames.add(name);
    try {
      await loadIndex();
      markUsed(name, await writeFile());
      await evictOldest();
    } catch {
      // A full disk or a failed download costs only the offline copy. The next visit tries again.
    } finally {
      pendingNames.delete(name);
    }
  }

  return {
    async readText(name: string): Promise<string | undefined> {
      const byteCount = byteCounts.get(name);
      if (byteCount !== undefined) markUsed(name, byteCount);
      return store.readText(name);
    },

    writeText: (name: string, text: string) => saveFile(name, () => store.writeText(name, text)),

    /** Downloads `url` unless `name` is already stored. */
    downloadFile: (name: string, url: string) =>
      saveFile(name, async () => byteCounts.get(name) ?? store.downloadFile(name, url)),
  };
}
