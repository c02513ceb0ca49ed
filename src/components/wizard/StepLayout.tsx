import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { durations, spacing } from '../../theme';
import { Screen, Text } from '../ui';

type Props = {
  title?: string;
  /** Says why the step cannot be left. It is drawn above the footer's button, so it is in view. */
  error?: string;
  footer: ReactNode;
  isScrollable?: boolean;
  scrollEnabled?: boolean;
  children: ReactNode;
};

/** The body and footer of a step. The header belongs to the wizard, and stays mounted. */
export function StepLayout({ title, error, footer, children, ...screenProps }: Props) {
  useAnnouncement(error);
  return (
    <Screen
      {...screenProps}
      header={null}
      footer={
        <View style={styles.footer}>
          {error ? (
            <Text variant="caption" color="danger" role="alert" isCentered>
              {error}
            </Text>
          ) : null}
          {footer}
        </View>
      }
    >
      <Animated.View entering={FadeIn.duration(durations.medium)} style={styles.body}>
        {title ? (
          <Text variant="title" role="heading">
            {title}
          </Text>
        ) : null}
        {children}
      </Animated.View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: spacing.md },
  footer: { gap: spacing.sm },
});
