export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radius = { sm: 8, md: 10, control: 12, card: 14, sheet: 20, pill: 999 };

export const MIN_TARGET_SIZE = 44;

/** Limits on the phone's text size setting. Text that cannot scroll stops at `fixed`. */
export const maxFontScales = { scrolling: 2, fixed: 1.3 };

export const DISABLED_OPACITY = 0.45;

/** Animation durations, in milliseconds. */
export const durations = { short: 160, medium: 240 };

export const shadows = { floating: '0 4px 10px rgba(8, 17, 31, 0.25)' };
