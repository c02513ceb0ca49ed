import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AsOfLabel } from '../components/parcel/AsOfLabel';
import { PriceGuard } from '../components/parcel/sales/PriceGuard';
import { SalesList } from '../components/parcel/sales/SalesList';
import { TypeFilter } from '../components/parcel/sales/TypeFilter';
import { useSalesTexts } from '../components/parcel/sales/useSalesTexts';
import {
  BackButton,
  EmptyState,
  ErrorState,
  Header,
  ListSkeleton,
  Screen,
  Text,
} from '../components/ui';
import type { PropertyType } from '../domain/api.gen';
import { formatParcelReference } from '../domain/parcelId';
import type { ScreenProps } from '../navigation/types';
import { useSalesOverview } from '../services/parcelData';
import { spacing } from '../theme';

export function SalesScreen({ route }: ScreenProps<'Sales'>) {
  const { parcelId } = route.params;
  const { t } = useTranslation('sales');
  const { describeAbsence, describePeriod } = useSalesTexts(parcelId);
  const [type, setType] = useState<PropertyType>();
  const query = useSalesOverview(parcelId);
  const overview = query.data;

  const header = (
    <Header title={t('title')} left={<BackButton />}>
      {overview && overview.statistics.length > 1 && (
        <TypeFilter overview={overview} value={type} onChange={setType} />
      )}
    </Header>
  );

  if (!overview) {
    return (
      <Screen header={header}>
        {query.error ? (
          <ErrorState error={query.error} onRetry={query.refetch} />
        ) : (
          <ListSkeleton rowCount={6} hasThumbnails={false} />
        )}
      </Screen>
    );
  }

  if (overview.totalCount === 0) {
    return (
      <Screen header={header}>
        <EmptyState icon="chart-line" {...describeAbsence(overview)} />
      </Screen>
    );
  }

  return (
    <Screen header={header} isScrollable={false}>
      <PriceGuard style={styles.list}>
        <SalesList
          key={type}
          parcelId={parcelId}
          type={type}
          savedSales={overview.sales}
          header={
            <View style={styles.introduction}>
              <View>
                <Text variant="heading">
                  {t('around', { reference: formatParcelReference(parcelId) })}
                </Text>
                <Text variant="caption" color="secondary">
                  {describePeriod(overview)}
                </Text>
              </View>
              <AsOfLabel query={query} />
            </View>
          }
        />
      </PriceGuard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  introduction: { gap: spacing.sm, marginBottom: spacing.md },
});
