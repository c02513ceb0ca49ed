import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  BackButton,
  Button,
  EmptyState,
  ErrorState,
  Header,
  IconButton,
  ListSkeleton,
  OfflineNotice,
  Screen,
} from '../components/ui';
import { AlertCard } from '../components/watch/AlertCard';
import { useDescribeError } from '../hooks/useDescribeError';
import { useIsOnline } from '../hooks/useIsOnline';
import { useRefresh } from '../hooks/useRefresh';
import type { ScreenProps } from '../navigation/types';
import { ALERTS_QUERY_KEY, useAlerts, useMarkAlertsRead } from '../services/alerts';
import { showSnackbar } from '../stores/snackbar';
import { spacing } from '../theme';

const QUERY_KEYS = [ALERTS_QUERY_KEY];

export function AlertsScreen({ navigation }: ScreenProps<'Alerts'>) {
  const { t } = useTranslation('watch');
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const describeError = useDescribeError();
  const refreshProps = useRefresh(QUERY_KEYS);
  const query = useAlerts();
  const { mutate: markRead } = useMarkAlertsRead();
  const { alerts = [], unreadCount = 0 } = query.data ?? {};

  function markAllRead() {
    markRead(undefined, { onError: (error) => showSnackbar(describeError(error)) });
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  function renderPlaceholder() {
    if (query.isLoading) return <ListSkeleton />;
    if (query.isLoadingError) return <ErrorState error={query.error} onRetry={query.refetch} />;
    return (
      <EmptyState
        icon="bell-outline"
        title={t('alerts.emptyTitle')}
        message={t('alerts.emptyMessage')}
      >
        <Button
          label={t('alerts.openWatchlist')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Watchlist' }, { pop: true })}
        />
      </EmptyState>
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={t('alerts.title')}
          left={<BackButton />}
          right={
            unreadCount > 0 && (
              <IconButton icon="check-all" label={t('alerts.markAllRead')} onPress={markAllRead} />
            )
          }
        />
      }
    >
      <FlatList
        data={alerts}
        keyExtractor={(alert) => alert.id}
        renderItem={({ item }) => <AlertCard alert={item} />}
        ListHeaderComponent={!isOnline && alerts.length > 0 ? <OfflineNotice /> : undefined}
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={
          query.hasNextPage ? (
            <Button
              label={t('alerts.showOlder')}
              variant="text"
              isLoading={query.isFetchingNextPage}
              isDisabled={!isOnline}
              onPress={loadNextPage}
            />
          ) : undefined
        }
        onEndReached={() => !query.isFetchNextPageError && loadNextPage()}
        refreshControl={<RefreshControl {...refreshProps} />}
        contentContainerStyle={[styles.list, { paddingBottom: spacing.lg + insets.bottom }]}
        testID="alert-list"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1, gap: spacing.md, padding: spacing.lg } });
