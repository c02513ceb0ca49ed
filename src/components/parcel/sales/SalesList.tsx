import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type ListRenderItem } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PropertyType, Sale } from '../../../domain/api.gen';
import { useSalePages } from '../../../services/parcelData';
import { spacing } from '../../../theme';
import { Button, Card, ErrorNotice, ListSkeleton, Text } from '../../ui';
import { SaleRow } from './SaleRow';

const renderSale: ListRenderItem<Sale> = ({ item }) => (
  <Card style={styles.card}>
    <SaleRow sale={item} />
  </Card>
);

type Props = {
  parcelId: string;
  /** Undefined for all types. */
  type: PropertyType | undefined;
  /** The first sales of all types, shown until the first page arrives and while offline. */
  savedSales: Sale[];
  header: ReactElement;
};

export function SalesList({ parcelId, type, savedSales, header }: Props) {
  const { t } = useTranslation(['sales', 'common']);
  const insets = useSafeAreaInsets();
  const { data, error, hasNextPage, isFetching, fetchNextPage } = useSalePages(parcelId, type);
  const sales =
    data?.pages.flatMap((page) => page.sales) ??
    savedSales.filter((sale) => type === undefined || sale.type === type);

  function renderFooter() {
    if (error) {
      return (
        <View style={styles.failure}>
          <ErrorNotice error={error} />
          <Button
            variant="secondary"
            icon="refresh"
            label={t('common:retry')}
            onPress={() => fetchNextPage()}
          />
        </View>
      );
    }
    if (!data || hasNextPage) return <ListSkeleton rowCount={2} hasThumbnails={false} />;
    return (
      <Text variant="small" color="secondary" isCentered>
        {t('sourceNote')}
      </Text>
    );
  }

  return (
    <FlatList
      testID="sales-list"
      data={sales}
      keyExtractor={(sale) => sale.id}
      renderItem={renderSale}
      windowSize={7}
      onEndReachedThreshold={2}
      onEndReached={() => {
        if (hasNextPage && !isFetching && !error) void fetchNextPage();
      }}
      ListHeaderComponent={header}
      ListFooterComponent={renderFooter()}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  card: { marginBottom: spacing.sm },
  failure: { gap: spacing.sm },
});
