import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { palettes, radius, spacing } from '../../theme';
import { Button } from './Button';
import { Text } from './Text';

type Props = {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => unknown;
  onCancel: () => void;
  /** Drawn below the message. The portal renders it outside the navigation context. */
  children?: ReactNode;
};

/** Built on Paper's `Modal`: its `Dialog` gives the backdrop an English accessible name. */
export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
  children,
}: Props) {
  const { t } = useTranslation();
  return (
    <Portal>
      <Modal
        overlayAccessibilityLabel={t('close')}
        visible={isVisible}
        onDismiss={onCancel}
        contentContainerStyle={styles.dialog}
        testID="confirm-dialog"
      >
        <ScrollView contentContainerStyle={styles.content}>
          <Text variant="header" role="heading">
            {title}
          </Text>
          <Text color="secondary">{message}</Text>
          {children}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            // The dialog stays on screen while it fades out.
            onPress={() => isVisible && onConfirm()}
            style={styles.confirm}
          />
          <Button label={cancelLabel ?? t('cancel')} variant="text" onPress={onCancel} />
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    maxHeight: '90%',
    marginHorizontal: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: palettes.light.card,
  },
  content: { gap: spacing.sm, padding: 20, paddingBottom: spacing.md },
  confirm: { marginTop: spacing.md },
});
