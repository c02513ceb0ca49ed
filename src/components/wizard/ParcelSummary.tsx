import { StyleSheet, View } from 'react-native';

import type { Parcel } from '../../domain/api.gen';
import { formatParcelTitle } from '../../domain/parcelId';
import { useFormat } from '../../hooks/useFormat';
import { ParcelThumbnail } from '../parcel/ParcelThumbnail';
import { Card, Text } from '../ui';

export function ParcelSummary({ parcel }: { parcel: Parcel }) {
  const { formatArea } = useFormat();
  const { id, communeName, departmentName, areaM2, geometry } = parcel;
  return (
    <Card style={styles.card}>
      <ParcelThumbnail geometry={geometry} size={88} />
      <View style={styles.texts}>
        <Text variant="heading">{formatParcelTitle(id, communeName)}</Text>
        <Text color="secondary">
          {areaM2 === undefined ? departmentName : `${departmentName} · ${formatArea(areaM2)}`}
        </Text>
        <Text variant="caption" color="muted" selectable>
          {id}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1, gap: 2 },
});
