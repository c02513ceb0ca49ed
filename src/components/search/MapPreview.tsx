import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTabBarStyle } from '../../navigation/useTabBarStyle';
import { colors, PaletteProvider, spacing } from '../../theme';
import { AD_SLOT_HEIGHT } from '../map/MapOverlay';
import { Button } from '../ui';

/** Lets the map show through, and covers its banner and tab bar, which take no taps from here. */
export function MapPreview({ onOpen }: { onOpen: () => void }) {
  const { t } = useTranslation('search');
  const insets = useSafeAreaInsets();
  const minHeight = useTabBarStyle().height + AD_SLOT_HEIGHT;
  return (
    <PaletteProvider name="dark">
      <Pressable aria-hidden tabIndex={-1} onPress={onOpen} style={styles.map} />
      <View style={[styles.footer, { minHeight, paddingBottom: insets.bottom }]}>
        <Button variant="secondary" icon="map-outline" label={t('showMap')} onPress={onOpen} />
      </View>
    </PaletteProvider>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, minHeight: spacing.lg },
  footer: { justifyContent: 'center', paddingHorizontal: spacing.lg, backgroundColor: colors.navy },
});
