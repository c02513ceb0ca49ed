import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LANGUAGES } from '../../domain/language';
import { useSettingsStore } from '../../stores/settings';
import { usePalette } from '../../theme';
import { Card, CARD_PADDING, Divider, Icon, Text, Touchable } from '../ui';

export function LanguagePicker() {
  const { t } = useTranslation('account');
  const palette = usePalette();
  const { language: selected, setLanguage } = useSettingsStore();
  return (
    <Card isPadded={false}>
      <View role="radiogroup" aria-label={t('settings.language')}>
        {[null, ...LANGUAGES].map((language, index) => {
          const label = t(`settings.languages.${language ?? 'device'}`);
          const isChecked = language === selected;
          return (
            <Fragment key={language ?? 'device'}>
              {index > 0 && <Divider isInset />}
              <Touchable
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
            </Fragment>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: CARD_PADDING },
  label: { flex: 1 },
});
