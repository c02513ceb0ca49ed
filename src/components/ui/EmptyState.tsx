import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import type { IconName } from './Icon';
import { Illustration } from './Illustration';
import { Text } from './Text';

type Props = {
  /** The badge of the illustration. */
  icon: IconName;
  title: string;
  message?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
};

export function EmptyState({ icon, title, message, children }: Props) {
  return (
    <View style={styles.container}>
      <Illustration icon={icon} />
      <View style={styles.column}>
        <Text variant="header" role="heading" isCentered>
          {title}
        </Text>
        {message ? (
          <Text color="secondary" isCentered>
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View style={styles.column}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    padding: spacing.lg,
  },
  column: { width: '100%', maxWidth: 300, gap: spacing.sm },
});
