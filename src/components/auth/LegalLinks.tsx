import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Button } from '../ui';

const PAGES = ['terms', 'privacy'] as const;

export function LegalLinks() {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  return (
    <View style={styles.links}>
      {PAGES.map((page) => (
        <Button
          key={page}
          label={t(`signIn.${page}`)}
          variant="text"
          isCompact
          onPress={() => navigation.navigate('LegalPage', { page })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
});
