import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Alert } from '../../domain/api.gen';
import { formatParcelTitle } from '../../domain/parcelId';
import { useFormat } from '../../hooks/useFormat';
import { useMarkAlertsRead } from '../../services/alerts';
import { radius, usePalette } from '../../theme';
import { Card, CARD_PADDING, Icon, IconTile, Text, Touchable } from '../ui';
import { useOpenWatchedParcel } from './useOpenWatchedParcel';

const ICONS = { new_sale: 'currency-eur', zoning_change: 'home-city-outline' } as const;

/** A tap marks the alert as read and opens its parcel. */
export function AlertCard({ alert }: { alert: Alert }) {
  const { t } = useTranslation('watch');
  const palette = usePalette();
  const { formatRelativeDay } = useFormat();
  const { mutate: markRead } = useMarkAlertsRead();
  const openParcel = useOpenWatchedParcel();
  const title = t(`alerts.${alert.kind}`);
  const day = formatRelativeDay(alert.createdAt);
  const parcelTitle = formatParcelTitle(alert.parcelId, alert.communeName);
  const labelParts = [
    ...(alert.read ? [] : [t('alerts.unread')]),
    title,
    alert.summary,
    parcelTitle,
    day,
  ];

  function openAlert() {
    if (!alert.read) markRead(alert.id);
    openParcel(alert.parcelId);
  }

  return (
    <Card isPadded={false} variant={alert.read ? 'plain' : 'highlighted'}>
      <Touchable aria-label={labelParts.join(', ')} onPress={openAlert} style={styles.row}>
        <IconTile icon={ICONS[alert.kind]} />
        <View style={styles.texts}>
          <Text variant="strong">{title}</Text>
          <Text variant="caption">{alert.summary}</Text>
          <Text variant="caption" color="secondary">{`${parcelTitle} · ${day}`}</Text>
        </View>
        {alert.read ? (
          <Icon name="chevron-right" size={20} color={palette.fieldBorder} />
        ) : (
          <View style={[styles.dot, { backgroundColor: palette.icon }]} />
        )}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: CARD_PADDING },
  texts: { flex: 1, gap: 1 },
  dot: { width: 10, height: 10, marginHorizontal: 5, borderRadius: radius.pill },
});
