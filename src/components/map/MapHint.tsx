import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { isParcelZoom } from '../../domain/camera';
import type { ParcelTiles } from '../../services/parcelTiles';
import { useRecentParcelsStore } from '../../stores/recentParcels';
import { colors, maxFontScales, radius, shadows, spacing } from '../../theme';
import { Icon, Text, type IconName } from '../ui';

type Props = { tiles: ParcelTiles; zoom: number; isLookingUp: boolean };

/** A hint without an icon shows a spinner. */
function Hint({ message, icon }: { message: string; icon?: IconName }) {
  return (
    <View aria-live="polite" style={styles.hint}>
      {icon ? <Icon name={icon} size={18} /> : <ActivityIndicator size={16} />}
      <Text variant="caption" maxFontSizeMultiplier={maxFontScales.fixed} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

/** One line that says what the map is doing, or what to do next. */
export function MapHint({ tiles, zoom, isLookingUp }: Props) {
  const { t } = useTranslation('map');
  const hasOpenedParcel = useRecentParcelsStore((state) => state.entries.length > 0);
  const hasParcels = tiles.parcels.length > 0;

  if (isLookingUp) return <Hint message={t('hint.lookingUp')} />;
  if (!isParcelZoom(zoom)) return <Hint icon="magnify-plus-outline" message={t('hint.zoomIn')} />;
  if (tiles.isLoading && !hasParcels) return <Hint message={t('hint.loading')} />;
  if (tiles.isTruncated) return <Hint icon="magnify-plus-outline" message={t('hint.truncated')} />;
  if (hasParcels && !hasOpenedParcel) return <Hint icon="gesture-tap" message={t('hint.tap')} />;
  if (tiles.isEmpty) return <Hint icon="map-marker-off-outline" message={t('hint.empty')} />;
  return null;
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radius.sheet,
    backgroundColor: colors.white,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
});
