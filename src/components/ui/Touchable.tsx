import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { usePalette } from '../../theme';

type Props = Omit<ComponentProps<typeof TouchableRipple>, 'children' | 'style'> & {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The base of every control: a button role and press feedback clipped to the corners. */
export function Touchable({ children, style, ...props }: Props) {
  const palette = usePalette();
  return (
    <TouchableRipple
      role="button"
      borderless
      rippleColor={palette.pressed}
      style={[styles.clipped, style]}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({ clipped: { overflow: 'hidden' } });
