import { Dimensions, type TextProps } from 'react-native';

import { fontFamilies } from '../../src/theme';

const APP_FONT_FAMILIES: string[] = Object.values(fontFamilies);
const UNSCALED_TEXT_SELECTOR = ':is([dir], input, textarea):not([data-scaled])';

type Fiber = { memoizedProps: TextProps | null; return: Fiber | null };

/** react-native-web drops the scaling props, so they are read from the React tree of `element`. */
function getScaleLimit(element: HTMLElement): number {
  const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  for (let fiber: Fiber | null = entry?.[1]; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier)
      return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}

/** Scales every `Text` and `TextInput` as the phone's text size setting does. Icons keep their size. */
export function emulateFontScale(fontScale: number) {
  const reportFontScale = () => (Dimensions.get('window').fontScale = fontScale);
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  new MutationObserver(() => {
    const texts = [...document.querySelectorAll<HTMLElement>(UNSCALED_TEXT_SELECTOR)];
    // Every style is read before any is written, which takes one layout instead of one a text.
    const fonts = texts.map((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontFamily, fontSize, lineHeight };
    });
    for (const { element, fontFamily, fontSize, lineHeight } of fonts) {
      element.dataset.scaled = '';
      if (!APP_FONT_FAMILIES.includes(fontFamily)) continue;
      const scale = Math.min(fontScale, getScaleLimit(element));
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }).observe(document.body, { childList: true, subtree: true });
}
