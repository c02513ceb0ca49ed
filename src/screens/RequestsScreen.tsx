import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { useAdapters } from '../adapters';
import { DraftCard } from '../components/request/DraftCard';
import { RefreshNotice } from '../components/request/RefreshNotice';
import { RequestCard } from '../components/request/RequestCard';
import { useFocusedDrafts } from '../components/request/useFocusedDrafts';
import {
  Button,
  EmptyState,
  ErrorState,
  Header,
  IconButton,
  ListSkeleton,
  Screen,
  SectionTitle,
} from '../components/ui';
import { buildRequestList, type RequestListItem } from '../domain/requestGroups';
import { useRefresh } from '../hooks/useRefresh';
import type { TabScreenProps } from '../navigation/types';
import { REQUESTS_QUERY_KEY } from '../services/requestCache';
import { useRequestList } from '../services/requests';
import { spacing } from '../theme';

const QUERY_KEYS = [REQUESTS_QUERY_KEY];

function ListItem({ item }: { item: RequestListItem }) {
  const { t } = useTranslation('requests');
  if (item.kind === 'request') return <RequestCard request={item.request} />;
  if (item.kind === 'draft') return <DraftCard draft={item.draft} />;
  return <SectionTitle title={t(`groups.${item.key}`)} count={item.count} style={styles.title} />;
}

export function RequestsScreen({ navigation }: TabScreenProps<'Requests'>) {
  const { t } = useTranslation(['requests', 'common']);
  const { AdBanner } = useAdapters();
  const { data, error, refetch, hasNextPage, fetchNextPage, isFetchingNextPage } = useRequestList();
  const drafts = useFocusedDrafts();
  const refreshProps = useRefresh(QUERY_KEYS);
  const items = useMemo(
    () =>
      buildRequestList({
        requests: data?.requests ?? [],
        drafts,
        countByStatus: hasNextPage ? data?.countByStatus : undefined,
      }),
    [data, drafts, hasNextPage],
  );
  const isLoading = !data && !error;
  const openMap = () => navigation.navigate('Map');
  const loadNextPage = () => fetchNextPage({ cancelRefetch: false });

  // After a failure the next page loads on a tap: loading it on scroll would retry in a loop.
  const moreButton = hasNextPage ? (
    <Button label={t('list.showMore')} variant="text" onPress={loadNextPage} />
  ) : null;
  const emptyState = data ? (
    <EmptyState icon="file-document-outline" title={t('list.empty')} message={t('list.emptyHint')}>
      <Button label={t('list.openMap')} icon="map-outline" onPress={openMap} />
    </EmptyState>
  ) : (
    error && <ErrorState error={error} onRetry={refetch} />
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={t('common:tabs.requests')}
          right={<IconButton icon="plus" label={t('list.newRequest')} onPress={openMap} />}
        />
      }
    >
      <FlatList
        {...refreshProps}
        testID="request-list"
        data={items}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <ListItem item={item} />
          </View>
        )}
        onEndReached={() => hasNextPage && !error && void loadNextPage()}
        ListHeaderComponent={
          items.length > 0 ? (
            <RefreshNotice hasFailed={!!error} onRetry={refetch} style={styles.item} />
          ) : null
        }
        ListEmptyComponent={emptyState}
        ListFooterComponent={isLoading || isFetchingNextPage ? <ListSkeleton /> : moreButton}
        contentContainerStyle={styles.content}
      />
      <AdBanner />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg, paddingBottom: spacing.xs },
  // A margin rather than the container's gap, which the list does not count in its offsets.
  item: { marginBottom: spacing.md },
  title: { marginTop: spacing.xs },
});
