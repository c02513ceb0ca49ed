import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Parcel } from '../../domain/api.gen';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormat } from '../../hooks/useFormat';
import type { ChoiceReason } from '../../stores/mapSelection';
import { PaletteProvider, spacing } from '../../theme';
import { darkSheetStyles } from '../../theme/sheetStyles';
import { ParcelRow } from '../parcel/ParcelRow';
import { RowsCard } from '../search/RowsCard';
import { IconButton, Text } from '../ui';

type Props = {
  parcels: Parcel[];
  reason: ChoiceReason;
  /** The height at which the sheet opens. */
  height: number;
  onChoose: (parcel: Parcel) => void;
  onClose: () => void;
};

export function ParcelChooser({ parcels, reason, height, onChoose, onClose }: Props) {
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
    <PaletteProvider name="dark">
      <BottomSheet
        accessible={false}
        snapPoints={[height, '90%']}
        topInset={insets.top}
        enableDynamicSizing={false}
        enablePanDownToClose
        onClose={onClose}
        {...darkSheetStyles}
      >
        <BottomSheetScrollView
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <View style={styles.heading}>
            <View style={styles.texts}>
              <Text variant="header" role="heading">
                {t('choice.title')}
              </Text>
              <Text variant="caption" color="secondary">
                {message}
              </Text>
            </View>
            <IconButton icon="close" label={t('common:close')} onPress={onClose} />
          </View>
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
      </BottomSheet>
    </PaletteProvider>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
});
