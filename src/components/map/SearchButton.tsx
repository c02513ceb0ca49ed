import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, maxFontScales, radius, shadows, spacing } from '../../theme';
import { Icon, Text, Touchable } from '../ui';

/** Looks like the search field, and opens the screen that holds it. */
export function SearchButton() {
  const { t } = useTranslation('search');
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('open')}
      onPress={() => navigation.navigate('Search')}
      style={styles.button}
    >
      <Icon name="magnify" size={24} />
      <Text
        variant="input"
        color="muted"
        maxFontSizeMultiplier={maxFontScales.fixed}
        style={styles.label}
      >
        {t('placeholder')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.white,
    boxShadow: shadows.floating,
  },
  label: { flex: 1, fontSize: 15 },
});
