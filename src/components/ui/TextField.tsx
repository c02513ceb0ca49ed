import { useState, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { maxFontScales, radius, spacing, typography, usePalette } from '../../theme';
import { Text } from './Text';

export type TextFieldProps = Omit<TextInputProps, 'style'> & {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  /** Shown at the right of the hint, for example "86/500". */
  counter?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
};

export function TextField({ label, hint, error, counter, style, ...inputProps }: TextFieldProps) {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  const message = error ?? hint;
  const idleColor = isFocused ? palette.icon : palette.fieldBorder;

  return (
    <View style={[styles.field, style]}>
      <Text variant="strong">{label}</Text>
      <TextInput
        aria-label={label}
        accessibilityHint={message}
        placeholderTextColor={palette.muted}
        cursorColor={palette.icon}
        maxFontSizeMultiplier={maxFontScales.scrolling}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
        style={[
          styles.input,
          {
            color: palette.text,
            backgroundColor: palette.card,
            borderColor: error ? palette.danger : idleColor,
          },
          (isFocused || !!error) && styles.emphasized,
          inputProps.multiline && styles.multiline,
        ]}
      />
      {message || counter ? (
        <View style={styles.messages}>
          <Text
            variant="caption"
            color={error ? 'danger' : 'secondary'}
            role={error ? 'alert' : undefined}
            style={styles.message}
          >
            {message}
          </Text>
          {counter ? (
            <Text variant="caption" color="secondary">
              {counter}
            </Text>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: radius.control,
    // The border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
  },
  // The padding shrinks as the border grows, so the text does not move.
  emphasized: { borderWidth: 2, paddingHorizontal: 13, paddingVertical: 11 },
  multiline: { minHeight: 112, lineHeight: typography.input.lineHeight, textAlignVertical: 'top' },
  messages: { flexDirection: 'row', gap: spacing.md },
  message: { flex: 1 },
});
