import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { customText } from 'react-native-paper';

import { fontFamilies, maxFontScales, usePalette, type TextVariant } from '../../theme';

const PaperText = customText<TextVariant>();

export type TextColor =
  'text' | 'secondary' | 'muted' | 'accent' | 'success' | 'warning' | 'danger';

type Props = TextProps & {
  variant?: TextVariant;
  color?: TextColor;
  isCentered?: boolean;
  children: ReactNode;
};

export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }: Props) {
  const palette = usePalette();
  return (
    <PaperText
      maxFontSizeMultiplier={maxFontScales.scrolling}
      {...props}
      variant={variant}
      style={[
        { color: palette[color] },
        variant === 'overline' && styles.uppercase,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

/** A bold span that inherits the size and colour of the enclosing `Text`. */
export function Bold({ children }: { children?: ReactNode }) {
  return <NativeText style={styles.bold}>{children}</NativeText>;
}

const styles = StyleSheet.create({
  uppercase: { textTransform: 'uppercase' },
  centered: { textAlign: 'center' },
  bold: { fontFamily: fontFamilies.bold },
});
