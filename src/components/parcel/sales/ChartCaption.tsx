import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PlottedSale } from '../../../domain/priceChart';
import { useFormat } from '../../../hooks/useFormat';
import { colors, radius, spacing, usePalette } from '../../../theme';
import { Bold, Text } from '../../ui';

/** The legend, or the inspected sale. Both take two lines, so the content below stays in place. */
export function ChartCaption({ selected }: { selected: PlottedSale | undefined }) {
  const { t } = useTranslation('sales');
  const { formatArea, formatDate, formatEuros, formatPricePerM2 } = useFormat();
  const palette = usePalette();
  return (
    <View testID="chart-caption" style={[styles.caption, { backgroundColor: palette.background }]}>
      {selected ? (
        <>
          <Text variant="small" isCentered>
            <Bold>{formatPricePerM2(selected.sale.pricePerM2)}</Bold>
            {selected.isOutlier && ` · ${t('chart.outlier')}`}
          </Text>
          <Text variant="small" color="secondary" isCentered>
            {formatDate(selected.sale.date)} · {formatArea(selected.sale.builtAreaM2)} ·{' '}
            {formatEuros(selected.sale.priceEur)}
          </Text>
        </>
      ) : (
        <>
          <View style={styles.legend}>
            <View style={[styles.point, { backgroundColor: palette.icon }]} />
            <Text variant="small">{t('chart.sale')}</Text>
            <View style={styles.line} />
            <Text variant="small">{t('chart.median')}</Text>
          </View>
          <Text variant="small" color="secondary" isCentered>
            {t('chart.hint')}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { gap: 2, padding: 6, borderRadius: radius.sm },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
  },
  point: { width: 6, height: 6, borderRadius: radius.pill },
  line: {
    width: 14,
    height: 3,
    marginLeft: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.cyan,
  },
});
