import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme';
import { IconTile, Text, type IconName } from '../ui';

/** Below this window height, the icon would push the field under the keyboard. */
const MIN_HEIGHT_FOR_ICON = 700;

type Props = { icon?: IconName; title: string; children: ReactNode };

export function FormIntroduction({ icon, title, children }: Props) {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.introduction}>
      {icon && height >= MIN_HEIGHT_FOR_ICON && <IconTile icon={icon} size={56} isRound />}
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text color="secondary">{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ introduction: { gap: spacing.sm, marginVertical: spacing.xs } });
