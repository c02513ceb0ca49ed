import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileFields } from '../components/auth/ProfileFields';
import { useProfileForm } from '../components/auth/useProfileForm';
import { BackButton, Button, ConfirmDialog, Header, Screen, Text } from '../components/ui';
import type { ScreenProps } from '../navigation/types';
import { showSnackbar } from '../stores/snackbar';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const { t } = useTranslation(['account', 'common']);
  const [isSaved, setIsSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const form = useProfileForm(() => {
    showSnackbar(t('profile.saved'));
    setIsSaved(true);
  });

  usePreventRemove(form.isDirty && !isSaved, ({ data }) => setBlockedAction(data.action));

  // Leaving waits for the render that lifts the guard above.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  function discardChanges() {
    setBlockedAction(undefined);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <Screen
      header={<Header title={t('profile.title')} left={<BackButton />} />}
      footer={
        <Button label={t('common:save')} isLoading={form.isSaving} onPress={form.saveProfile} />
      }
    >
      <Text color="secondary">{t('profile.introduction')}</Text>
      <ProfileFields form={form} />
      <ConfirmDialog
        isVisible={blockedAction !== undefined}
        title={t('profile.discardTitle')}
        message={t('profile.discardMessage')}
        confirmLabel={t('profile.discard')}
        cancelLabel={t('profile.keepEditing')}
        isDestructive
        onConfirm={discardChanges}
        onCancel={() => setBlockedAction(undefined)}
      />
    </Screen>
  );
}
