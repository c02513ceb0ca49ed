import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LANGUAGES } from '../../domain/language';
import { useSettingsStore } from '../../stores/settings';
import { RadioRow, RowsCard, Text } from '../ui';

export function LanguagePicker() {
  const { t } = useTranslation('account');
  const { language: selectedLanguage, setLanguage } = useSettingsStore();
  return (
    <View role="radiogroup" aria-label={t('settings.language')}>
      <RowsCard>
        {[null, ...LANGUAGES].map((language) => {
          const label = t(`settings.languages.${language ?? 'device'}`);
          return (
            <RadioRow
              key={label}
              accessibilityLabel={label}
              isChecked={language === selectedLanguage}
              onPress={() => setLanguage(language)}
            >
              <Text>{label}</Text>
            </RadioRow>
          );
        })}
      </RowsCard>
    </View>
  );
}
