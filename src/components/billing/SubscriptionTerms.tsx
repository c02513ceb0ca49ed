import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Button, Text } from '../ui';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

export function SubscriptionTerms() {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  return (
    <View>
      <Text variant="small" color="secondary" isCentered>
        {t('paywall.terms')}
      </Text>
      <View style={styles.links}>
        {LEGAL_PAGES.map((page) => (
          <Button
            key={page}
            label={t(`paywall.${page}Link`)}
            variant="text"
            isCompact
            onPress={() => navigation.navigate('LegalPage', { page })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
});
