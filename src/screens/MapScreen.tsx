import { useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ParcelChooser } from '../components/map/ParcelChooser';
import { ParcelMap } from '../components/map/ParcelMap';
import { PARCEL_SHEET_LOW_HEIGHT, ParcelSheet } from '../components/parcel/ParcelSheet';
import { Header } from '../components/ui';
import { AlertsButton } from '../components/watch/AlertsButton';
import { useAndroidBack } from '../hooks/useAndroidBack';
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
  const insets = useSafeAreaInsets();
  const selection = useMapSelectionStore((state) => state.selection);
  const isSheetOpen = useMapSelectionStore(selectIsSheetOpen);
  const tabBarStyle = useTabBarStyle();
  const { selectParcel } = useSelectParcel();
  const parcelId = route.params?.parcelId;
  const sheetHeight = PARCEL_SHEET_LOW_HEIGHT + insets.bottom;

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
      <ParcelMap sheetHeight={sheetHeight} />
      {selection?.kind === 'choice' && (
        <ParcelChooser
          parcels={selection.parcels}
          reason={selection.reason}
          height={sheetHeight}
          onChoose={(parcel) => selectParcel(parcel, 'frame')}
          onClose={clearSelection}
        />
      )}
      {selection?.kind === 'parcel' && (
        <ParcelSheet parcel={selection.parcel} onClose={clearSelection} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.navy },
  hidden: { display: 'none' },
});
