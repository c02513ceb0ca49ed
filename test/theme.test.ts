import { colors, palettes } from '../src/theme';
import { parcelStyles } from '../src/theme/mapStyles';

const MIN_CONTRAST_RATIO = 4.5;
const TEXT_COLORS = ['text', 'secondary', 'muted', 'accent', 'success', 'warning', 'danger'];

/** The channels of "#rrggbb" or "#rrggbbaa", from 0 to 1. */
function parseColor(color: string) {
  const [red, green, blue, alpha = 1] = color.match(/\w\w/g).map((hex) => parseInt(hex, 16) / 255);
  return { channels: [red, green, blue], alpha };
}

/** WCAG's relative luminance of `color`, drawn over the opaque `surface`. */
function getLuminance(color: string, surface: string) {
  const { channels, alpha } = parseColor(color);
  const [red, green, blue] = channels
    .map((value, index) => value * alpha + parseColor(surface).channels[index] * (1 - alpha))
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio({ text, fill, surface = fill }: Record<string, string>) {
  const luminances = [getLuminance(text, surface), getLuminance(fill, surface)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const palettePairs = Object.values(palettes).flatMap((palette) =>
  [palette.background, palette.card].flatMap((surface) => [
    ...TEXT_COLORS.map((name) => ({ text: palette[name], fill: surface })),
    ...Object.values(palette.tones).flatMap(({ text, background, chip }) => [
      { text, fill: background, surface },
      { text, fill: chip, surface },
    ]),
  ]),
);
const buttonPairs = [colors.primary, colors.red].map((fill) => ({ text: colors.white, fill }));
const mapLabelPairs = Object.values(parcelStyles).map(({ referenceLabel }) => ({
  text: referenceLabel.color,
  fill: referenceLabel.backgroundColor,
}));

test('every text colour has a contrast of 4.5:1 on its backgrounds', () => {
  const pairs = [...palettePairs, ...buttonPairs, ...mapLabelPairs];

  expect(pairs.filter((pair) => !(getContrastRatio(pair) >= MIN_CONTRAST_RATIO))).toEqual([]);
});
