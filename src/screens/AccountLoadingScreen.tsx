import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Button, ErrorState, Header, Screen } from '../components/ui';
import { useSignOut } from '../services/auth';

type Props = { error: Error | null; onRetry: () => unknown };

/** Shown after sign-in until the account is known, when the phone has no copy of it. */
export function AccountLoadingScreen({ error, onRetry }: Props) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <Screen header={<Header title={t('appName')} />}>
      {error ? (
        <ErrorState error={error} onRetry={onRetry}>
          <Button label={t('signOut')} variant="text" onPress={signOut} />
        </ErrorState>
      ) : (
        <ActivityIndicator size={32} aria-label={t('loading')} style={styles.indicator} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ indicator: { flex: 1 } });
