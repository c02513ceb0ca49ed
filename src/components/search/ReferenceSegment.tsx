import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTabBarStyle } from '../../navigation/useTabBarStyle';
import { colors, PaletteProvider, spacing } from '../../theme';
import { AD_SLOT_HEIGHT } from '../map/MapOverlay';
import { Button } from '../ui';
import { ReferenceForm } from './ReferenceForm';
import type { ReferenceFormState } from './useReferenceForm';

/** Keeps the hints and the button of the form above the keyboard. */
const KEYBOARD_OFFSET = 110;

type Props = { form: ReferenceFormState; onOpenMap: () => void };

/** The map shows through below the form. The footer covers the map's ad slot and tab bar. */
export function ReferenceSegment({ form, onOpenMap }: Props) {
  const { t } = useTranslation('search');
  const insets = useSafeAreaInsets();
  const minHeight = useTabBarStyle().height + AD_SLOT_HEIGHT;
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
        contentContainerStyle={styles.content}
      >
        <ReferenceForm form={form} />
        <Pressable aria-hidden tabIndex={-1} onPress={onOpenMap} style={styles.fill} />
      </KeyboardAwareScrollView>
      <PaletteProvider name="dark">
        <View style={[styles.footer, { minHeight, paddingBottom: insets.bottom }]}>
          <Button variant="secondary" icon="map-outline" label={t('showMap')} onPress={onOpenMap} />
        </View>
      </PaletteProvider>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  footer: { justifyContent: 'center', paddingHorizontal: spacing.lg, backgroundColor: colors.navy },
});
