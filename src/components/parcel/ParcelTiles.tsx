import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Parcel } from '../../domain/api.gen';
import { stripPadding } from '../../domain/parcelId';
import { useFormat } from '../../hooks/useFormat';
import { radius, spacing, usePalette } from '../../theme';
import { Text } from '../ui';

function Tile({ label, value }: { label: string; value: string }) {
  const palette = usePalette();
  return (
    <View
      accessible
      style={[styles.tile, { backgroundColor: palette.card, borderColor: palette.border }]}
    >
      <Text variant="small" color="secondary">
        {label}
      </Text>
      <Text variant="heading">{value}</Text>
    </View>
  );
}

export function ParcelTiles({ parcel }: { parcel: Parcel }) {
  const { t } = useTranslation('parcel');
  const { formatArea } = useFormat();
  const section = stripPadding(parcel.section);
  return (
    <View style={styles.tiles}>
      <Tile
        label={t('section')}
        value={parcel.prefix === '000' ? section : `${parcel.prefix} ${section}`}
      />
      <Tile label={t('number')} value={stripPadding(parcel.number)} />
      <Tile
        label={t('area')}
        value={parcel.areaM2 === undefined ? t('unknownArea') : formatArea(parcel.areaM2)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: 76,
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
});
