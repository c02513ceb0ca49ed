import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PropertyType, SaleStatistics } from '../../../domain/api.gen';
import { useFormat } from '../../../hooks/useFormat';
import { Text } from '../../ui';
import { PriceChart } from './PriceChart';
import { TypeChip } from './TypeChip';

/** Below this count, a median says little and a chart nothing. */
const MIN_RELIABLE_COUNT = 5;

type Props = {
  statistics: SaleStatistics[];
  /** Without one, the type with the most priced sales is shown. */
  selectedType: PropertyType | undefined;
  onSelectType: (type: PropertyType) => void;
};

export function PriceSummary({ statistics, selectedType, onSelectType }: Props) {
  const { t } = useTranslation('sales');
  const { formatInteger, formatPricePerM2 } = useFormat();
  const pricedTypes = statistics.filter(({ pricedCount }) => pricedCount > 0);
  const selected = pricedTypes.find(({ type }) => type === selectedType) ?? pricedTypes[0];

  if (selected?.medianPricePerM2 === undefined) {
    return (
      <Text variant="caption" color="secondary">
        {t('median.none')}
      </Text>
    );
  }

  const { type, medianPricePerM2, pricedCount } = selected;
  const isReliable = pricedCount >= MIN_RELIABLE_COUNT;
  return (
    <>
      {pricedTypes.length > 1 && (
        <View role="radiogroup" aria-label={t('typeFilter')} style={styles.types}>
          {pricedTypes.map((option) => (
            <TypeChip
              key={option.type}
              label={t(`typePlurals.${option.type}`)}
              isSelected={option === selected}
              onSelect={() => onSelectType(option.type)}
            />
          ))}
        </View>
      )}
      <View accessible>
        <Text variant="figure">{formatPricePerM2(medianPricePerM2)}</Text>
        <Text variant="caption" color="secondary">
          {t('median.basis', {
            type: t(`typePlurals.${type}`),
            count: pricedCount,
            total: formatInteger(pricedCount),
          })}
        </Text>
        {!isReliable && (
          <Text variant="caption" color="warning">
            {t('median.unreliable')}
          </Text>
        )}
      </View>
      {isReliable && <PriceChart key={type} statistics={selected} />}
    </>
  );
}

const styles = StyleSheet.create({ types: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
