import { useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ParcelChooser } from '../components/map/ParcelChooser';
import { ParcelMap } from '../components/map/ParcelMap';
import { ParcelSheet } from '../components/parcel/ParcelSheet';
import { IsScreenCoveredContext } from '../components/parcel/sales/PriceGuard';
import { Header } from '../components/ui';
import { AlertsButton } from '../components/watch/AlertsButton';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { useIsCovered } from '../hooks/useIsCovered';
import { useSelectParcel } from '../hooks/useSelectParcel';
import type { TabScreenProps } from '../navigation/types';
import { useTabBarStyle } from '../navigation/useTabBarStyle';
import {
  clearSelection,
  lookUpParcelId,
  resetMapSelection,
  selectIsSheetOpen,
  useMapSelectionStore,
} from '../stores/mapSelection';
import { colors } from '../theme';

export function MapScreen({ navigation, route }: TabScreenProps<'Map'>) {
  const { t } = useTranslation();
  const selection = useMapSelectionStore((state) => state.selection);
  const isSheetOpen = useMapSelectionStore(selectIsSheetOpen);
  const tabBarStyle = useTabBarStyle();
  const { selectParcel } = useSelectParcel();
  const parcelId = route.params?.parcelId;
  const isCovered = useIsCovered(navigation.getParent());

  useAndroidBack(selection !== undefined, clearSelection);

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: isSheetOpen ? styles.hidden : tabBarStyle });
  }, [navigation, isSheetOpen, tabBarStyle]);

  // The screen unmounts at sign-out, and the next account must not see this selection.
  useEffect(() => resetMapSelection, []);

  useEffect(() => {
    if (parcelId === undefined) return;
    lookUpParcelId(parcelId);
    // Clearing the parameter lets the same link open the parcel again.
    navigation.setParams({ parcelId: undefined });
  }, [parcelId, navigation]);

  return (
    <View style={styles.screen}>
      <Header title={t('appName')} right={<AlertsButton />} />
      <ParcelMap />
      {selection?.kind === 'choice' && (
        <ParcelChooser
          parcels={selection.parcels}
          reason={selection.reason}
          onChoose={(parcel) => selectParcel(parcel, 'frame')}
          onClose={clearSelection}
        />
      )}
      {selection?.kind === 'parcel' && (
        <IsScreenCoveredContext value={isCovered}>
          <ParcelSheet parcel={selection.parcel} onClose={clearSelection} />
        </IsScreenCoveredContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.navy },
  hidden: { display: 'none' },
});
