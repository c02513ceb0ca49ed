import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useIsNarrow } from '../../hooks/useIsNarrow';
import { usePendingAction } from '../../hooks/usePendingAction';
import {
  colors,
  DISABLED_OPACITY,
  MIN_TARGET_SIZE,
  palettes,
  radius,
  spacing,
  usePalette,
  type Palette,
} from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'secondary' | 'text' | 'destructive' | 'destructiveText';

type Props = {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores taps. */
  onPress: () => unknown;
  variant?: Variant;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** 44 dp high and as wide as its label. */
  isCompact?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

function getAppearance(variant: Variant, palette: Palette) {
  const none = colors.transparent;
  switch (variant) {
    case 'primary':
      return { fill: colors.primary, border: colors.primary, text: colors.white };
    case 'destructive':
      return { fill: colors.red, border: colors.red, text: colors.white };
    case 'secondary':
      return palette === palettes.light
        ? { fill: palette.card, border: colors.primary, text: palette.accent }
        : { fill: none, border: palette.strongBorder, text: palette.text };
    case 'text':
      return { fill: none, border: none, text: palette.accent };
    case 'destructiveText':
      return { fill: none, border: none, text: palette.danger };
  }
}

/** Paper's own button truncates its label to one line, which loses text at large font sizes. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  isCompact = false,
  accessibilityLabel = label,
  style,
}: Props) {
  const palette = usePalette();
  const { isPending, runAction } = usePendingAction(onPress);
  const { fill, border, text } = getAppearance(variant, palette);
  // On a narrow screen, the icon would make the label wrap and end up far from it.
  const hasRoomForIcon = !useIsNarrow() || isCompact;
  const isBusy = isLoading || isPending;
  const isText = variant === 'text' || variant === 'destructiveText';

  return (
    <Touchable
      onPress={() => void runAction()}
      disabled={isDisabled || isBusy}
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      rippleColor={fill === border && !isText ? colors.pressedOnFill : palette.pressed}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: border },
        (isText || isCompact) && styles.short,
        isCompact && styles.compact,
        isCompact && isText && styles.compactText,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && hasRoomForIcon && <Icon name={icon} size={20} color={text} />}
        <Text
          variant={isText ? 'label' : 'button'}
          isCentered
          style={[styles.label, { color: text }]}
        >
          {label}
        </Text>
      </View>
      {isBusy && <ActivityIndicator size={20} color={text} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  short: { minHeight: MIN_TARGET_SIZE },
  compact: { alignSelf: 'flex-start', minWidth: MIN_TARGET_SIZE, paddingHorizontal: spacing.lg },
  // The negative margin aligns the label with the text around it.
  compactText: { paddingHorizontal: spacing.sm, marginHorizontal: -spacing.sm, borderWidth: 0 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: DISABLED_OPACITY },
  hidden: { opacity: 0 },
});
