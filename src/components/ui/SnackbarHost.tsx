import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { hideSnackbar, useSnackbarStore } from '../../stores/snackbar';
import { PaletteProvider, palettes, radius, spacing } from '../../theme';
import { Text } from './Text';

/** Clears the tab bar and a footer of one button. */
const BOTTOM_OFFSET = 76;

/** Draws the message of `showSnackbar`. Mounted once, above the navigator. */
export function SnackbarHost() {
  const { id, isVisible, message, action } = useSnackbarStore();
  useAnnouncement(isVisible ? message : undefined);
  return (
    <PaletteProvider name="dark">
      <Snackbar
        key={id}
        visible={isVisible}
        onDismiss={hideSnackbar}
        duration={action ? Snackbar.DURATION_MEDIUM : Snackbar.DURATION_SHORT}
        action={action && { label: action.label, onPress: () => isVisible && action.onPress() }}
        wrapperStyle={styles.wrapper}
        style={styles.snackbar}
      >
        <Text>{message}</Text>
      </Snackbar>
    </PaletteProvider>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET },
  snackbar: {
    marginHorizontal: spacing.lg,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palettes.dark.strongBorder,
  },
});
