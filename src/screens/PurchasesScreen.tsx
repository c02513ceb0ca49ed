import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PendingGrantNotice } from '../components/billing/PendingGrantNotice';
import { PurchaseHistory } from '../components/billing/PurchaseHistory';
import { RestoreButton } from '../components/billing/RestoreButton';
import { useSubscriptionSummary } from '../components/billing/useSubscriptionSummary';
import {
  BackButton,
  Button,
  Card,
  CARD_PADDING,
  Header,
  IconTile,
  ListRow,
  Notice,
  OfflineNotice,
  Screen,
  SectionTitle,
  Text,
} from '../components/ui';
import type { ScreenProps } from '../navigation/types';
import { useSubscriptionState } from '../services/account';
import { useProduct } from '../services/billing';
import { usePendingGrantStore } from '../stores/pendingGrants';
import { spacing } from '../theme';

const TONES = { none: 'info', active: 'success', lapsed: 'warning' } as const;

export function PurchasesScreen({ navigation }: ScreenProps<'Purchases'>) {
  const { t } = useTranslation('billing');
  const state = useSubscriptionState();
  const summary = useSubscriptionSummary();
  const isUnavailable = useProduct('watch_monthly').data === null;
  const hasPendingReceipt = usePendingGrantStore(({ grants }) =>
    grants.some((grant) => grant.kind === 'receipt'),
  );

  function renderSubscriptionAction() {
    if (state === 'active') {
      return (
        <Text variant="caption" color="secondary">
          {t('subscription.manage')}
        </Text>
      );
    }
    if (isUnavailable) return <Notice message={t('paywall.unavailableTitle')} />;
    return (
      <Button
        label={t(state === 'lapsed' ? 'subscription.renew' : 'subscription.discover')}
        onPress={() => navigation.navigate('Paywall')}
      />
    );
  }

  return (
    <Screen header={<Header title={t('history.header')} left={<BackButton />} />}>
      <OfflineNotice />
      {hasPendingReceipt && <PendingGrantNotice kind="receipt" />}
      <Card isPadded={false}>
        <ListRow
          leading={<IconTile icon="eye-outline" tone={TONES[state]} />}
          title={t('subscription.title')}
          subtitle={summary}
        />
        <View style={styles.action}>{renderSubscriptionAction()}</View>
      </Card>
      {!isUnavailable && <RestoreButton />}
      <SectionTitle title={t('history.section')} style={styles.section} />
      <PurchaseHistory />
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: CARD_PADDING, paddingBottom: CARD_PADDING },
  section: { marginTop: spacing.xs },
});
