import { noop } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LanguagePicker } from '../components/account/LanguagePicker';
import { PushPermissionButton } from '../components/account/PushPermissionButton';
import {
  BackButton,
  Button,
  Card,
  Chip,
  ErrorNotice,
  Header,
  IconTile,
  Screen,
  SectionTitle,
  Text,
} from '../components/ui';
import { useExportAccount } from '../services/account';
import { usePushPermission } from '../services/push';
import { spacing } from '../theme';

export function SettingsScreen() {
  const { t } = useTranslation('account');
  const isPushEnabled = usePushPermission().permission === 'granted';
  const accountExport = useExportAccount();
  return (
    <Screen header={<Header title={t('settings.title')} left={<BackButton />} />}>
      <Card style={styles.card}>
        <View style={styles.row}>
          <IconTile icon={isPushEnabled ? 'bell-outline' : 'bell-off-outline'} />
          <Text variant="strong" role="heading" style={styles.title}>
            {t('settings.notifications')}
          </Text>
          <Chip
            label={t(isPushEnabled ? 'settings.enabled' : 'settings.disabled')}
            tone={isPushEnabled ? 'success' : 'neutral'}
          />
        </View>
        <Text variant="caption" color="secondary">
          {t('settings.purpose')}
        </Text>
        <PushPermissionButton />
      </Card>

      <SectionTitle title={t('settings.language')} style={styles.section} />
      <LanguagePicker />

      <SectionTitle title={t('settings.data')} style={styles.section} />
      <Card style={styles.card}>
        <Text variant="caption" color="secondary">
          {t('export.description')}
        </Text>
        <ErrorNotice error={accountExport.error} />
        <Button
          label={t('export.action')}
          icon="export-variant"
          variant="secondary"
          onPress={() => accountExport.mutateAsync(t('export.fileName')).catch(noop)}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 10 },
  title: { flexGrow: 1 },
  section: { marginTop: spacing.sm },
});
