import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Parcel } from '../../domain/api.gen';
import { stripPadding } from '../../domain/parcelId';
import { useFormat } from '../../hooks/useFormat';
import { radius, spacing, usePalette } from '../../theme';
import { Text } from '../ui';

function Fact({ label, value }: { label: string; value: string }) {
  const palette = usePalette();
  return (
    <View
      accessible
      style={[styles.fact, { backgroundColor: palette.card, borderColor: palette.border }]}
    >
      <Text variant="small" color="secondary">
        {label}
      </Text>
      <Text variant="heading">{value}</Text>
    </View>
  );
}

export function ParcelFacts({ parcel }: { parcel: Parcel }) {
  const { t } = useTranslation('parcel');
  const { formatArea } = useFormat();
  const section = stripPadding(parcel.section);
  return (
    <View style={styles.facts}>
      <Fact
        label={t('section')}
        value={parcel.prefix === '000' ? section : `${parcel.prefix} ${section}`}
      />
      <Fact label={t('number')} value={stripPadding(parcel.number)} />
      <Fact
        label={t('area')}
        value={parcel.areaM2 === undefined ? t('unknownArea') : formatArea(parcel.areaM2)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  fact: {
    flexGrow: 1,
    minWidth: 76,
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
});
