import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { MAX_SEARCH_LENGTH } from '../../services/search';
import {
  colors,
  fontFamilies,
  maxFontScales,
  PaletteProvider,
  palettes,
  radius,
  spacing,
} from '../../theme';
import { Icon, IconButton } from '../ui';

const ICON_SIZE = 24;

type Props = {
  text: string;
  isSearching: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
};

export function SearchField({ text, isSearching, onChangeText, onSubmit }: Props) {
  const { t } = useTranslation('search');
  return (
    <PaletteProvider name="light">
      <View style={styles.field}>
        {isSearching ? (
          <ActivityIndicator size={18} aria-label={t('searching')} style={styles.spinner} />
        ) : (
          <Icon name="magnify" size={ICON_SIZE} />
        )}
        <TextInput
          aria-label={t('placeholder')}
          placeholder={t('placeholder')}
          placeholderTextColor={palettes.light.muted}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={maxFontScales.fixed}
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
          maxLength={MAX_SEARCH_LENGTH}
          autoFocus
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="search"
          style={styles.input}
        />
        {text !== '' && (
          <IconButton
            icon="close-circle"
            variant="plain"
            label={t('clear')}
            onPress={() => onChangeText('')}
          />
        )}
      </View>
    </PaletteProvider>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: 2,
    borderRadius: radius.card,
    backgroundColor: colors.white,
  },
  spinner: { width: ICON_SIZE },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingLeft: 10,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: palettes.light.text,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
  },
});
