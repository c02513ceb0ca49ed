import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LegalLinks } from '../components/account/LegalLinks';
import { FormIntroduction } from '../components/auth/FormIntroduction';
import { ProfileFields } from '../components/auth/ProfileFields';
import { useProfileForm } from '../components/auth/useProfileForm';
import { Button, Header, IconButton, Screen, Text } from '../components/ui';
import { useSignOut } from '../services/auth';

export function ProfileSetupScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const signOut = useSignOut();
  const form = useProfileForm();
  return (
    <Screen
      header={
        <Header
          title={t('profile.header')}
          right={<IconButton icon="logout" label={t('common:signOut')} onPress={signOut} />}
        />
      }
      footer={
        <Button label={t('profile.submit')} isLoading={form.isSaving} onPress={form.saveProfile} />
      }
    >
      <FormIntroduction title={t('profile.title')}>{t('profile.introduction')}</FormIntroduction>
      <ProfileFields form={form} />
      <View>
        <Text variant="caption" color="secondary">
          {t('profile.consent')}
        </Text>
        <LegalLinks />
      </View>
    </Screen>
  );
}
