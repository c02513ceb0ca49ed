import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapPreview } from '../components/search/MapPreview';
import { RecentParcels } from '../components/search/RecentParcels';
import { ReferenceForm } from '../components/search/ReferenceForm';
import { SearchField } from '../components/search/SearchField';
import { SearchResults } from '../components/search/SearchResults';
import { useReferenceForm } from '../components/search/useReferenceForm';
import { BackButton, Header, OfflineNotice, SegmentedControl } from '../components/ui';
import type { Parcel, SearchResult } from '../domain/api.gen';
import { COMMUNE_ZOOM, STREET_ZOOM } from '../domain/camera';
import { useSelectParcel } from '../hooks/useSelectParcel';
import type { ScreenProps } from '../navigation/types';
import { isSearchable, useLocationSearch } from '../services/search';
import { useMapStore } from '../stores/map';
import { lookUpAddress, resetMapSelection, showArea } from '../stores/mapSelection';
import { palettes, spacing } from '../theme';

/** Keeps the hints and the button of the reference form above the keyboard. */
const KEYBOARD_OFFSET = 110;

export function SearchScreen({ navigation }: ScreenProps<'Search'>) {
  const { t } = useTranslation('search');
  const insets = useSafeAreaInsets();
  const { selectAmong } = useSelectParcel();
  const [segment, setSegment] = useState<'text' | 'reference'>('text');
  const [text, setText] = useState('');
  const [near] = useState(() => useMapStore.getState().camera?.center);
  const search = useLocationSearch(text, near);

  /** After the user has left, a second tap or a late answer does nothing. */
  function returnToMap(showResult?: () => void) {
    if (!navigation.isFocused()) return;
    Keyboard.dismiss();
    navigation.goBack();
    showResult?.();
  }

  function openParcels(parcels: Parcel[]) {
    returnToMap(() => {
      resetMapSelection();
      selectAmong(parcels, 'prefix', 'frame');
    });
  }

  function openResult({ kind, center, parcel }: SearchResult) {
    if (parcel) return openParcels([parcel]);
    returnToMap(() => {
      if (kind === 'address') lookUpAddress(center);
      else if (kind === 'street') showArea({ center, zoom: STREET_ZOOM }, center);
      else showArea({ center, zoom: COMMUNE_ZOOM });
    });
  }

  function openOnlyResult() {
    const [first, second] = search.results;
    if (first && !second && isSearchable(text) && !search.isSearching) openResult(first);
  }

  const referenceForm = useReferenceForm(openParcels);

  return (
    <View aria-modal style={styles.fill}>
      <Header title={t('title')} left={<BackButton />}>
        <SegmentedControl
          label={t('segments.label')}
          options={[
            { value: 'text', label: t('segments.text') },
            { value: 'reference', label: t('segments.reference') },
          ]}
          value={segment}
          onChange={setSegment}
        />
        {segment === 'text' && (
          <SearchField
            text={text}
            isSearching={search.isSearching}
            onChangeText={setText}
            onSubmit={openOnlyResult}
          />
        )}
      </Header>
      <KeyboardAwareScrollView
        bottomOffset={segment === 'reference' ? KEYBOARD_OFFSET : 0}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        style={[styles.fill, segment === 'text' && styles.page]}
        contentContainerStyle={styles.content}
      >
        {segment === 'reference' ? (
          <>
            <ReferenceForm form={referenceForm} />
            <MapPreview onOpen={() => returnToMap()} />
          </>
        ) : (
          <View style={[styles.list, { marginBottom: insets.bottom }]}>
            {isSearchable(text) ? (
              <SearchResults
                search={search}
                onChoose={openResult}
                onUseReference={() => setSegment('reference')}
              />
            ) : (
              <>
                <OfflineNotice message={t('offline')} />
                <RecentParcels onChoose={(parcel) => openParcels([parcel])} />
              </>
            )}
          </View>
        )}
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { backgroundColor: palettes.light.background },
  content: { flexGrow: 1 },
  list: { gap: spacing.md, padding: spacing.lg },
});
