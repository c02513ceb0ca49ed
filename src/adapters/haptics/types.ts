/** Feedback is best effort: neither call throws. */
export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
}
