import { noop } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  BackButton,
  Button,
  ConfirmDialog,
  ErrorNotice,
  Header,
  ListRow,
  Notice,
  OfflineNotice,
  RowsCard,
  Screen,
  SectionTitle,
  Text,
} from '../components/ui';
import { useIsOnline } from '../hooks/useIsOnline';
import { useAccount } from '../services/account';
import { useDeleteAccount } from '../services/accountDeletion';
import { useReplyPhotoStore } from '../stores/replyPhotos';
import { showSnackbar } from '../stores/snackbar';
import { spacing } from '../theme';

const ERASED_ITEMS = [
  ['profile', 'file-document-outline'],
  ['credits', 'ticket-confirmation-outline'],
  ['watches', 'eye-outline'],
] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation('account');
  const isOnline = useIsOnline();
  const email = useAccount().data?.email;
  const photoCount = useReplyPhotoStore((state) => state.photos.length);
  const deletion = useDeleteAccount();
  const [dialog, setDialog] = useState<'account' | 'photos'>();
  const closeDialog = () => setDialog(undefined);

  function deleteAccount() {
    closeDialog();
    deletion.mutateAsync().then(() => showSnackbar(t('deletion.done')), noop);
  }

  return (
    <Screen
      header={<Header title={t('deletion.header')} left={<BackButton />} />}
      footer={
        <View style={styles.footer}>
          <OfflineNotice message={t('deletion.offline')} />
          {isOnline && <ErrorNotice error={deletion.error} />}
          <Button
            label={t('deletion.title')}
            variant="destructive"
            isLoading={deletion.isPending}
            isDisabled={!isOnline}
            onPress={() => setDialog('account')}
          />
        </View>
      }
    >
      <Notice tone="warning" title={t('deletion.warningTitle')} message={t('deletion.warning')} />
      <SectionTitle title={t('deletion.erased')} />
      <RowsCard>
        {ERASED_ITEMS.map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`deletion.${name}.title`)}
            subtitle={t(`deletion.${name}.description`)}
          />
        ))}
      </RowsCard>
      <Notice title={t('deletion.subscriptionTitle')} message={t('deletion.subscription')} />
      <Text variant="caption" color="secondary">
        {t('deletion.retained')}
      </Text>
      <ConfirmDialog
        isVisible={dialog === 'account'}
        title={t('deletion.confirmTitle')}
        message={t('deletion.confirmMessage', { email })}
        confirmLabel={t('deletion.confirm')}
        isDestructive
        onConfirm={photoCount > 0 ? () => setDialog('photos') : deleteAccount}
        onCancel={closeDialog}
      />
      {/* Asked first: once the account is deleted, no screen could show photos that were kept. */}
      <ConfirmDialog
        isVisible={dialog === 'photos'}
        title={t('deletion.photosTitle', { count: photoCount })}
        message={t('deletion.photosMessage')}
        confirmLabel={t('deletion.photosConfirm')}
        isDestructive
        onConfirm={deleteAccount}
        onCancel={closeDialog}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.sm } });
