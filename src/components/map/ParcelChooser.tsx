import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Parcel } from '../../domain/api.gen';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormat } from '../../hooks/useFormat';
import type { ChoiceReason } from '../../stores/mapSelection';
import { maxFontScales, spacing } from '../../theme';
import { DarkSheet, type SheetRef } from '../parcel/DarkSheet';
import { ParcelRow } from '../parcel/ParcelRow';
import { IconButton, RowsCard, Text } from '../ui';

type Props = {
  sheetRef: SheetRef;
  parcels: Parcel[];
  reason: ChoiceReason;
  onChoose: (parcel: Parcel) => void;
  onClose: () => void;
};

export function ParcelChooser({ sheetRef, parcels, reason, onChoose, onClose }: Props) {
  const { t } = useTranslation(['map', 'common']);
  const { formatArea } = useFormat();
  const insets = useSafeAreaInsets();
  const message = t(`choice.${reason}`);
  useAnnouncement(message);

  function describeParcel({ prefix, departmentName, areaM2 }: Parcel): string {
    const origin = reason === 'prefix' ? t('choice.prefixLabel', { prefix }) : departmentName;
    return areaM2 === undefined ? origin : `${origin} · ${formatArea(areaM2)}`;
  }

  return (
    <DarkSheet ref={sheetRef} onClose={onClose}>
      <BottomSheetScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <View style={styles.heading}>
          <Text
            variant="header"
            role="heading"
            maxFontSizeMultiplier={maxFontScales.fixed}
            style={styles.title}
          >
            {t('choice.title')}
          </Text>
          <IconButton
            icon="close"
            label={t('common:close')}
            onPress={() => sheetRef.current?.close()}
          />
        </View>
        <Text variant="caption" color="secondary" maxFontSizeMultiplier={maxFontScales.fixed}>
          {message}
        </Text>
        <RowsCard>
          {parcels.map((parcel) => (
            <ParcelRow
              key={parcel.id}
              parcel={parcel}
              subtitle={describeParcel(parcel)}
              onPress={() => onChoose(parcel)}
            />
          ))}
        </RowsCard>
      </BottomSheetScrollView>
    </DarkSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
