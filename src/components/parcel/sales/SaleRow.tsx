import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Sale } from '../../../domain/api.gen';
import { useFormat } from '../../../hooks/useFormat';
import { spacing } from '../../../theme';
import { Chip, Text } from '../../ui';
import { SplitLine } from '../SplitLine';

const joinParts = (...parts: (string | undefined)[]) => parts.filter(Boolean).join(' · ');

export const SaleRow = memo(function SaleRow({ sale }: { sale: Sale }) {
  const { t } = useTranslation('sales');
  const { formatArea, formatDate, formatDistance, formatEuros, formatPricePerM2 } = useFormat();
  const { type, priceEur, pricePerM2, distanceM, isOnParcel, isBulk } = sale;
  const areaM2 = type === 'Terrain' ? sale.landAreaM2 : sale.builtAreaM2;
  const landAreaM2 = type === 'Terrain' ? undefined : sale.landAreaM2;
  const distance =
    isOnParcel || distanceM === undefined
      ? undefined
      : t('distance', { distance: formatDistance(distanceM) });

  return (
    <View accessible testID="sale-row" style={styles.row}>
      {(isOnParcel || isBulk) && (
        <View style={styles.chips}>
          {isOnParcel && <Chip tone="info" label={t('onParcel')} />}
          {isBulk && <Chip label={t('bulk', { count: sale.unitCount })} />}
        </View>
      )}
      <SplitLine>
        <Text variant="strong">
          {joinParts(t(`types.${type}`), areaM2 ? formatArea(areaM2) : undefined)}
        </Text>
        {priceEur ? (
          <Text variant="strong">{formatEuros(priceEur)}</Text>
        ) : (
          <Text variant="caption" color="secondary">
            {t('noPrice')}
          </Text>
        )}
      </SplitLine>
      <SplitLine>
        <Text variant="caption" color="secondary">
          {joinParts(formatDate(sale.date), distance)}
        </Text>
        {pricePerM2 !== undefined && (
          <Text variant="caption" color="secondary">
            {formatPricePerM2(pricePerM2)}
          </Text>
        )}
      </SplitLine>
      {landAreaM2 ? (
        <Text variant="caption" color="secondary">
          {t('landArea', { area: formatArea(landAreaM2) })}
        </Text>
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginBottom: spacing.xs },
});
