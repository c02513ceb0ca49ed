import type BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ParcelMap } from '../components/map/ParcelMap';
import { SelectionSheet } from '../components/map/SelectionSheet';
import { Header } from '../components/ui';
import { AlertsButton } from '../components/watch/AlertsButton';
import { useAndroidBack } from '../hooks/useAndroidBack';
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
  const hasSelection = useMapSelectionStore((state) => state.selection !== undefined);
  const isSheetOpen = useMapSelectionStore(selectIsSheetOpen);
  const tabBarStyle = useTabBarStyle();
  const sheetRef = useRef<BottomSheet>(null);
  const parcelId = route.params?.parcelId;

  /** An open sheet slides down first, then clears the selection itself. */
  function dismissSelection() {
    if (sheetRef.current) sheetRef.current.close();
    else clearSelection();
  }

  useAndroidBack(hasSelection, dismissSelection);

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
      <ParcelMap onDismissSelection={dismissSelection} />
      <SelectionSheet sheetRef={sheetRef} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.navy },
  hidden: { display: 'none' },
});
