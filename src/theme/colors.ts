/** Colours that do not depend on the surface. Text and cards take theirs from a palette. */
export const colors = {
  white: '#ffffff',
  black: '#000000',
  transparent: 'transparent',
  navy: '#1e293b',
  ink: '#0f172a',
  midnight: '#08111f',
  deepBlue: '#0e223f',
  primary: '#2563eb',
  accentLine: '#3b82f6',
  sky: '#36aaff',
  cyan: '#39dfff',
  green: '#16a34a',
  red: '#dc2626',
  backdrop: 'rgba(8, 17, 31, 0.6)',
  pressedOnFill: 'rgba(255, 255, 255, 0.2)',
};

const light = {
  background: '#f1f5f9',
  card: colors.white,
  border: '#e2e8f0',
  strongBorder: '#cbd5e1',
  fieldBorder: '#8593a8',
  track: '#e2e8f0',
  control: colors.white,
  pressed: 'rgba(37, 99, 235, 0.12)',
  text: colors.ink,
  secondary: '#475569',
  muted: '#5d6d84',
  accent: '#1d4ed8',
  icon: colors.primary,
  success: '#15803d',
  warning: '#b45309',
  danger: '#c81e1e',
  tones: {
    neutral: { text: '#475569', background: '#f1f5f9', chip: '#e2e8f0', border: '#cbd5e1' },
    info: { text: '#1d4ed8', background: '#eff6ff', chip: '#dbeafe', border: '#bfdbfe' },
    success: { text: '#166534', background: '#ecfdf5', chip: '#dcfce7', border: '#bbf7d0' },
    warning: { text: '#92400e', background: '#fffbeb', chip: '#fef3c7', border: '#fde68a' },
    danger: { text: '#b91c1c', background: '#fef2f2', chip: '#fee2e2', border: '#fecaca' },
  },
};

export type Palette = typeof light;
export type Tone = keyof Palette['tones'];

function createDarkTone(text: string) {
  return { text, background: `${text}14`, chip: `${text}24`, border: `${text}47` };
}

const dark: Palette = {
  background: colors.navy,
  card: colors.ink,
  border: '#334155',
  strongBorder: '#475569',
  fieldBorder: '#64748b',
  track: '#3b4a60',
  control: 'rgba(255, 255, 255, 0.08)',
  pressed: 'rgba(255, 255, 255, 0.14)',
  text: colors.white,
  secondary: '#a3b1c6',
  muted: '#94a3b8',
  accent: '#60a5fa',
  icon: '#60a5fa',
  success: '#4ade80',
  warning: '#fbbf24',
  danger: '#f87171',
  tones: {
    neutral: createDarkTone('#cbd5e1'),
    info: createDarkTone('#93c5fd'),
    success: createDarkTone('#4ade80'),
    warning: createDarkTone('#fbbf24'),
    danger: createDarkTone('#fca5a5'),
  },
};

const welcome: Palette = {
  ...dark,
  background: colors.midnight,
  card: '#0b1730',
  border: '#1b3558',
  secondary: '#b8c7e0',
  icon: colors.cyan,
};

/** One palette a surface: light pages, dark chrome and sheets, and the welcome pages. */
export const palettes = { light, dark, welcome };
