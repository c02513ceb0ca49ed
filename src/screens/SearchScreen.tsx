import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RecentParcels } from '../components/search/RecentParcels';
import { ReferenceSegment } from '../components/search/ReferenceSegment';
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

export function SearchScreen({ navigation }: ScreenProps<'Search'>) {
  const { t } = useTranslation('search');
  const insets = useSafeAreaInsets();
  const { selectMatches } = useSelectParcel();
  const [segment, setSegment] = useState<'text' | 'reference'>('text');
  const [text, setText] = useState('');
  const [near] = useState(() => useMapStore.getState().camera?.center);
  const search = useLocationSearch(text, near);

  /** After the user has left, a second tap or a late response does nothing. */
  function returnToMap(showResult?: () => void) {
    if (!navigation.isFocused()) return;
    Keyboard.dismiss();
    navigation.goBack();
    showResult?.();
  }

  function openParcels(parcels: Parcel[]) {
    returnToMap(() => {
      resetMapSelection();
      selectMatches(parcels, 'prefix', 'frame');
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
    const isComplete = isSearchable(text) && !search.isSearching && !search.isPartial;
    if (first && !second && isComplete) openResult(first);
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
      {segment === 'reference' ? (
        <ReferenceSegment form={referenceForm} onOpenMap={() => returnToMap()} />
      ) : (
        <KeyboardAwareScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          style={styles.page}
          contentContainerStyle={[styles.list, { paddingBottom: spacing.lg + insets.bottom }]}
        >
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
        </KeyboardAwareScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flex: 1, backgroundColor: palettes.light.background },
  list: { gap: spacing.md, padding: spacing.lg },
});
