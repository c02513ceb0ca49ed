import { BottomSheetFooter, type BottomSheetFooterProps } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Parcel } from '../../domain/api.gen';
import { useStartRequest } from '../../hooks/useStartRequest';
import { colors, palettes, spacing } from '../../theme';
import { Button } from '../ui';

type Props = BottomSheetFooterProps & { parcel: Parcel };

/** Pinned to the bottom of the screen, so it is reachable at any snap point and text size. */
export function RequestFooter({ parcel, ...footerProps }: Props) {
  const { t } = useTranslation('parcel');
  const insets = useSafeAreaInsets();
  const startRequest = useStartRequest();
  return (
    <BottomSheetFooter {...footerProps}>
      <View style={[styles.footer, { paddingBottom: insets.bottom + 10 }]}>
        <Button label={t('request')} icon="file-sign" onPress={() => startRequest(parcel)} />
      </View>
    </BottomSheetFooter>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingTop: 10,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderColor: palettes.dark.border,
    backgroundColor: colors.navy,
  },
});
