import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { PropertyType, SalesPage } from '../../../domain/api.gen';
import { useFormat } from '../../../hooks/useFormat';
import { spacing } from '../../../theme';
import { TypeChip } from './TypeChip';

type Props = {
  overview: SalesPage;
  /** Undefined for all types. */
  value: PropertyType | undefined;
  onChange: (type: PropertyType | undefined) => void;
};

export function TypeFilter({ overview, value, onChange }: Props) {
  const { t } = useTranslation('sales');
  const { formatInteger } = useFormat();
  const options = [{ type: undefined, saleCount: overview.totalCount }, ...overview.statistics];
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('typeFilter')}
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.options}
    >
      {options.map(({ type, saleCount }) => (
        <TypeChip
          key={type ?? 'all'}
          label={`${type ? t(`typePlurals.${type}`) : t('allTypes')} · ${formatInteger(saleCount)}`}
          isSelected={type === value}
          onSelect={() => onChange(type)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The options scroll under the padding of the header.
  scroll: { flexGrow: 0, marginHorizontal: -spacing.lg },
  options: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
