import { StyleSheet, View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';

import { CODE_LENGTH, normalizeCode } from '../../domain/signInCode';
import { radius, spacing, usePalette } from '../../theme';
import { Text } from '../ui';

/** The field's default limit of six characters would truncate a pasted "123 456". */
const MAX_PASTED_LENGTH = 200;

type Props = { label: string; value: string; hasError: boolean; onChange: (code: string) => void };

export function CodeInput({ label, value, hasError, onChange }: Props) {
  const palette = usePalette();
  const idleColor = hasError ? palette.danger : palette.fieldBorder;
  return (
    <CodeField
      aria-label={label}
      value={value}
      onChangeText={(text) => onChange(normalizeCode(text))}
      cellCount={CODE_LENGTH}
      maxLength={MAX_PASTED_LENGTH}
      autoFocus
      keyboardType="number-pad"
      autoComplete="one-time-code"
      textContentType="oneTimeCode"
      rootStyle={styles.cells}
      renderCell={({ index, symbol, isFocused }) => (
        <View
          key={index}
          aria-hidden
          style={[
            styles.cell,
            {
              backgroundColor: symbol ? palette.tones.info.background : palette.card,
              borderColor: symbol || isFocused ? palette.icon : idleColor,
            },
            isFocused && styles.focused,
          ]}
        >
          <Text variant="title" color="accent" maxFontSizeMultiplier={1.6}>
            {symbol}
          </Text>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  cells: { gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
  },
  focused: { borderWidth: 2 },
});
