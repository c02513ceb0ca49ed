import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Bold, Text } from '../ui';

export function Glossary() {
  const { t } = useTranslation('parcel');
  return (
    <View style={styles.glossary}>
      <Text variant="overline" color="secondary" role="heading">
        {t('glossary.title')}
      </Text>
      <Text variant="caption" color="secondary">
        <Bold>{t('glossary.section')}</Bold> {t('glossary.sectionText')}
      </Text>
      <Text variant="caption" color="secondary">
        <Bold>{t('glossary.extract')}</Bold> {t('glossary.extractText')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ glossary: { gap: spacing.sm, padding: spacing.xs } });
