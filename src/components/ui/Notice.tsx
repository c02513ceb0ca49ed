import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radius, spacing, usePalette, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Bold, Text } from './Text';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

type Props = {
  message: string;
  /** A bold first sentence, on the same line as `message`. */
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Controls without a border, such as a compact text button, drawn below the text. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function Notice({ message, title, tone = 'info', icon, children, style }: Props) {
  const { text, background, border } = usePalette().tones[tone];
  const isError = tone === 'danger';
  useAnnouncement(isError ? message : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: background, borderColor: border }, style]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size={19} color={text} />
      <View style={styles.body}>
        <Text variant="caption" role={isError ? 'alert' : undefined} style={{ color: text }}>
          {title ? <Bold>{title} </Bold> : null}
          {message}
        </Text>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    padding: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  body: { flex: 1 },
  // The 44 dp height of a control already leaves space around its label.
  actions: { marginTop: -2, marginBottom: -10 },
});
