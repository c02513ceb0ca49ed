import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet } from 'react-native';

import { Paywall } from '../components/billing/Paywall';
import {
  Button,
  EmptyState,
  ErrorState,
  Header,
  ListSkeleton,
  Notice,
  OfflineNotice,
  Screen,
  SectionTitle,
} from '../components/ui';
import { AlertCard } from '../components/watch/AlertCard';
import { AlertsButton } from '../components/watch/AlertsButton';
import { WatchCard } from '../components/watch/WatchCard';
import { WatchNotice } from '../components/watch/WatchNotice';
import { useRefresh } from '../hooks/useRefresh';
import type { TabScreenProps } from '../navigation/types';
import { ACCOUNT_QUERY_KEY, useSubscriptionState } from '../services/account';
import { ALERTS_QUERY_KEY, useAlerts } from '../services/alerts';
import { useWatches, WATCHES_QUERY_KEY } from '../services/watches';
import { usePendingUnwatchStore } from '../stores/pendingUnwatches';
import { spacing } from '../theme';

const RECENT_ALERT_COUNT = 2;
const QUERY_KEYS = [ACCOUNT_QUERY_KEY, WATCHES_QUERY_KEY, ALERTS_QUERY_KEY];

type Navigation = TabScreenProps<'Watchlist'>['navigation'];

function WatchlistContent({ navigation }: { navigation: Navigation }) {
  const { t } = useTranslation(['watch', 'common']);
  const { data, error, refetch } = useWatches();
  const alertQuery = useAlerts();
  const hiddenIds = usePendingUnwatchStore((state) => state.watchIds);
  if (!data && error) return <ErrorState error={error} onRetry={refetch} />;
  if (!data || alertQuery.isPending) return <ListSkeleton />;

  const watches = data.filter((watch) => !hiddenIds.includes(watch.id));
  const alerts = alertQuery.data?.alerts ?? [];
  return (
    <>
      <OfflineNotice />
      <WatchNotice hasWatches={watches.length > 0} />
      {alertQuery.isLoadingError && (
        <Notice tone="warning" message={t('alerts.loadFailed')}>
          <Button label={t('common:retry')} variant="text" isCompact onPress={alertQuery.refetch} />
        </Notice>
      )}
      {alerts.length > 0 && <SectionTitle title={t('alerts.recent')} />}
      {alerts.slice(0, RECENT_ALERT_COUNT).map((alert) => (
        <AlertCard key={alert.id} alert={alert} />
      ))}
      {alerts.length > RECENT_ALERT_COUNT && (
        <Button
          label={t('alerts.showAll')}
          variant="text"
          onPress={() => navigation.navigate('Alerts')}
          style={styles.showAll}
        />
      )}
      {watches.length > 0 ? (
        <SectionTitle
          title={t('watches')}
          count={watches.length}
          style={alerts.length > 0 && styles.nextSection}
        />
      ) : (
        <EmptyState icon="eye-outline" title={t('empty.title')} message={t('empty.message')}>
          <Button
            label={t('openMap')}
            icon="map-outline"
            onPress={() => navigation.navigate('Map')}
          />
        </EmptyState>
      )}
      {watches.map((watch) => (
        <WatchCard key={watch.id} watch={watch} />
      ))}
    </>
  );
}

export function WatchlistScreen({ navigation }: TabScreenProps<'Watchlist'>) {
  const { t } = useTranslation();
  const refreshProps = useRefresh(QUERY_KEYS);
  if (useSubscriptionState() === 'none') return <Paywall />;
  return (
    <Screen
      header={<Header title={t('tabs.watchlist')} right={<AlertsButton />} />}
      refreshControl={<RefreshControl {...refreshProps} />}
    >
      <WatchlistContent navigation={navigation} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  showAll: { marginVertical: -spacing.sm },
  nextSection: { marginTop: spacing.sm },
});
