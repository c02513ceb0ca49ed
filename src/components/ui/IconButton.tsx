import { StyleSheet, View } from 'react-native';

import { usePendingAction } from '../../hooks/usePendingAction';
import { colors, DISABLED_OPACITY, MIN_TARGET_SIZE, radius, usePalette } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  /** The accessible name. It must also say what a badge means. */
  label: string;
  onPress: () => unknown;
  variant?: 'square' | 'plain';
  hasBadge?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'square',
  hasBadge,
  isDisabled,
}: Props) {
  const palette = usePalette();
  const { isPending, runAction } = usePendingAction(onPress);
  const isSquare = variant === 'square';
  return (
    <Touchable
      aria-label={label}
      onPress={() => void runAction()}
      disabled={isDisabled || isPending}
      style={[
        styles.button,
        isSquare && [
          styles.square,
          { backgroundColor: palette.control, borderColor: palette.strongBorder },
        ],
        (isDisabled || isPending) && styles.disabled,
      ]}
    >
      <Icon name={icon} color={isSquare ? palette.text : palette.icon} />
      {hasBadge && <View style={[styles.badge, { borderColor: palette.background }]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  square: { borderWidth: 1 },
  disabled: { opacity: DISABLED_OPACITY },
  badge: {
    position: 'absolute',
    top: 7,
    right: 7,
    width: 12,
    height: 12,
    borderRadius: radius.pill,
    borderWidth: 2,
    backgroundColor: colors.cyan,
  },
});
