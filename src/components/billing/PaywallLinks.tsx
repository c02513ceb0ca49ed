import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Button } from '../ui';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

export function PaywallLinks() {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  return (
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
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
    marginTop: -spacing.xs,
  },
});
