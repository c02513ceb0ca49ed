import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PropertyType, SalesPage } from '../../../domain/api.gen';
import { useFormat } from '../../../hooks/useFormat';
import { useSalesOverview } from '../../../services/parcelData';
import { MIN_TARGET_SIZE, spacing } from '../../../theme';
import { Button, Divider, Skeleton, Text } from '../../ui';
import { BlockMessage } from '../BlockMessage';
import { DataBlock } from '../DataBlock';
import { CHART_HEIGHT } from './PriceChart';
import { PriceGuard } from './PriceGuard';
import { PriceSummary } from './PriceSummary';
import { SaleRow } from './SaleRow';
import { useSalesTexts } from './useSalesTexts';

const PREVIEW_SALE_COUNT = 2;

function SalesContent({ parcelId, page }: { parcelId: string; page: SalesPage }) {
  const { t } = useTranslation('sales');
  const navigation = useNavigation();
  const { formatInteger } = useFormat();
  const { describeAbsence, describePeriod } = useSalesTexts(parcelId);
  const [selectedType, setSelectedType] = useState<PropertyType>();
  const { sales, statistics, totalCount } = page;
  const period = describePeriod(page);

  return (
    <>
      {totalCount === 0 ? (
        <BlockMessage {...describeAbsence(page)} />
      ) : (
        <PriceGuard style={styles.prices}>
          <PriceSummary
            statistics={statistics}
            selectedType={selectedType}
            onSelectType={setSelectedType}
          />
          {sales.slice(0, PREVIEW_SALE_COUNT).map((sale) => (
            <Fragment key={sale.id}>
              <Divider />
              <SaleRow sale={sale} />
            </Fragment>
          ))}
        </PriceGuard>
      )}
      {totalCount > PREVIEW_SALE_COUNT && (
        <Button
          variant="secondary"
          label={t('showAll', { total: formatInteger(totalCount) })}
          onPress={() => navigation.navigate('Sales', { parcelId })}
          style={styles.button}
        />
      )}
      {period && (
        <Text variant="small" color="muted">
          {period} {t('sourceNote')}
        </Text>
      )}
    </>
  );
}

export function SalesBlock({ parcelId }: { parcelId: string }) {
  const { t } = useTranslation('sales');
  return (
    <DataBlock
      testID="sales-block"
      icon="chart-line"
      title={t('title')}
      source={t('source')}
      query={useSalesOverview(parcelId)}
      renderData={(page) => <SalesContent parcelId={parcelId} page={page} />}
      skeleton={
        <>
          <Skeleton height={MIN_TARGET_SIZE} />
          <Skeleton width="55%" height={51} />
          <Skeleton height={CHART_HEIGHT + 46} />
          {Array.from({ length: PREVIEW_SALE_COUNT }, (_, index) => (
            <Skeleton key={index} height={74} />
          ))}
          <Skeleton height={MIN_TARGET_SIZE} />
          <Skeleton width="80%" height={48} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  prices: { gap: spacing.sm },
  button: { minHeight: MIN_TARGET_SIZE },
});
