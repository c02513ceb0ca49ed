import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useMapStore } from '../../stores/map';
import { maxFontScales, spacing } from '../../theme';
import { mapColors } from '../../theme/mapStyles';
import { Text } from '../ui';

/** Google draws its own credit, in the opposite corner. */
export function MapAttribution() {
  const { t } = useTranslation('map');
  const baseLayer = useMapStore((state) => state.baseLayer);
  const source = useIsOnline() && baseLayer === 'street' ? 'cadastre' : baseLayer;
  return (
    <Text
      variant="small"
      color="secondary"
      maxFontSizeMultiplier={maxFontScales.fixed}
      style={styles.attribution}
    >
      {t(`attribution.${source}`)}
    </Text>
  );
}

const styles = StyleSheet.create({
  attribution: {
    alignSelf: 'flex-end',
    marginHorizontal: 6,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: spacing.xs,
    backgroundColor: mapColors.attribution,
    pointerEvents: 'none',
  },
});
