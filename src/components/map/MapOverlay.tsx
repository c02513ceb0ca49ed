import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../adapters';
import type { ParcelTiles } from '../../services/parcelTiles';
import { selectIsSheetOpen, useMapSelectionStore } from '../../stores/mapSelection';
import { spacing } from '../../theme';
import { CreditBadge } from './CreditBadge';
import { MapAttribution } from './MapAttribution';
import { BaseLayerButton, MapControls } from './MapControls';
import { MapHint } from './MapHint';
import { MapNotice } from './MapNotice';
import { SearchButton } from './SearchButton';
import { useLocateUser } from './useLocateUser';
import { useParcelLookup } from './useParcelLookup';

/** The banner floats over this strip of the map, so its arrival or failure moves nothing. */
export const AD_SLOT_HEIGHT = 50;

type Props = { tiles: ParcelTiles; zoom: number; coveredHeight: number };

/** Everything that floats over the map. Taps between the controls reach the map. */
export function MapOverlay({ tiles, zoom, coveredHeight }: Props) {
  const { AdBanner } = useAdapters();
  const isSheetOpen = useMapSelectionStore(selectIsSheetOpen);
  // The map stays visible behind the search screen, without its controls.
  const hasControls = useIsFocused() && !isSheetOpen;
  const lookup = useParcelLookup();
  const location = useLocateUser();

  return (
    <>
      <View style={[styles.overlay, { bottom: AD_SLOT_HEIGHT + coveredHeight }]}>
        <View style={styles.top}>
          {hasControls && (
            <>
              <SearchButton />
              <CreditBadge />
              <MapNotice tiles={tiles} lookup={lookup} location={location} />
            </>
          )}
          {isSheetOpen && <BaseLayerButton />}
        </View>
        {hasControls && (
          <View style={styles.bottom}>
            <MapHint tiles={tiles} zoom={zoom} isLookingUp={lookup.isFetching} />
            <MapControls location={location} />
          </View>
        )}
        <MapAttribution />
      </View>
      {/* A covered banner would count impressions that nobody sees. */}
      {hasControls && <AdBanner style={styles.banner} />}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  top: { flex: 1, gap: spacing.xs, padding: spacing.lg, paddingTop: 14, pointerEvents: 'box-none' },
  bottom: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    pointerEvents: 'box-none',
  },
  banner: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
