import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TARGET_SIZE, spacing, usePalette } from '../../theme';
import { CARD_PADDING } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ListRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. It is part of the row: no control here. */
  trailing?: ReactNode;
  /** A control of its own at the end of the row, such as an `IconButton`. */
  action?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  action,
  onPress,
  accessibilityLabel,
  style,
}: ListRowProps) {
  const palette = usePalette();
  const hasChevron = onPress !== undefined && trailing === undefined && !action;
  const rowStyle = [styles.row, !!action && styles.beforeAction, style];
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} />)}
      <View style={styles.texts}>
        <Text variant="strong">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {hasChevron ? <Icon name="chevron-right" size={20} color={palette.fieldBorder} /> : trailing}
    </>
  );

  return (
    <View style={styles.container}>
      {onPress ? (
        <Touchable onPress={onPress} aria-label={accessibilityLabel} style={rowStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={rowStyle}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 13,
  },
  beforeAction: { paddingRight: 0 },
  texts: { flex: 1, gap: 1 },
  action: { paddingRight: spacing.xs },
});
