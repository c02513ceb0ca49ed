import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Alert } from '../../domain/api.gen';
import { formatParcelTitle } from '../../domain/parcelId';
import { useFormat } from '../../hooks/useFormat';
import { useMarkAlertsRead } from '../../services/alerts';
import { radius, spacing, usePalette } from '../../theme';
import { Card, ListRow, Text } from '../ui';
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
  const subtitle = `${formatParcelTitle(alert.parcelId, alert.communeName)}\n${alert.summary}`;
  const labelParts = [...(alert.read ? [] : [t('alerts.unread')]), title, subtitle, day];

  function openAlert() {
    if (!alert.read) markRead(alert.id);
    openParcel(alert.parcelId);
  }

  return (
    <Card isPadded={false} variant={alert.read ? 'plain' : 'highlighted'}>
      <ListRow
        icon={ICONS[alert.kind]}
        title={title}
        subtitle={subtitle}
        accessibilityLabel={labelParts.join(', ')}
        trailing={
          <View style={styles.trailing}>
            <Text variant="small" color="secondary" maxFontSizeMultiplier={1.3}>
              {day}
            </Text>
            {!alert.read && <View style={[styles.dot, { backgroundColor: palette.icon }]} />}
          </View>
        }
        onPress={openAlert}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  trailing: { alignSelf: 'stretch', alignItems: 'flex-end', gap: spacing.sm, paddingTop: 2 },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
});
