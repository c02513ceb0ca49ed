export const REQUEST_TIMEOUT_MS = 15_000;

/** Data younger than this is not fetched again on mount or on return to the foreground. */
export const DEFAULT_STALE_TIME_MS = 30_000;

export const QUERY_STORAGE = {
  /** Increment it when the shape of a persisted response changes: older entries are discarded. */
  version: '1',
  maxAgeMs: 90 * 24 * 60 * 60 * 1000,
  /**
   * In characters, for all accounts together. Android limits AsyncStorage to 6 MB and one value
   * to 2 MB, and drafts must always fit.
   */
  maxSize: 1_500_000,
};
