import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LANGUAGES } from '../../domain/language';
import { useSettingsStore } from '../../stores/settings';
import { usePalette } from '../../theme';
import { CARD_PADDING, Icon, RowsCard, Text, Touchable } from '../ui';

export function LanguagePicker() {
  const { t } = useTranslation('account');
  const palette = usePalette();
  const { language: selected, setLanguage } = useSettingsStore();
  return (
    <View role="radiogroup" aria-label={t('settings.language')}>
      <RowsCard>
        {[null, ...LANGUAGES].map((language) => {
          const label = t(`settings.languages.${language ?? 'device'}`);
          const isChecked = language === selected;
          return (
            <Touchable
              key={label}
              role="radio"
              aria-label={label}
              aria-checked={isChecked}
              onPress={() => setLanguage(language)}
              style={styles.row}
            >
              <Icon
                name={isChecked ? 'radiobox-marked' : 'radiobox-blank'}
                color={isChecked ? palette.icon : palette.secondary}
              />
              <Text style={styles.label}>{label}</Text>
            </Touchable>
          );
        })}
      </RowsCard>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: CARD_PADDING },
  label: { flex: 1 },
});
