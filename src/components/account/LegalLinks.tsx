import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../../theme';
import { Button } from '../ui';

const PAGES = ['terms', 'privacy'] as const;

type Props = {
  /** Another link, placed first in the row. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function LegalLinks({ children, style }: Props) {
  const { t } = useTranslation('legal');
  const navigation = useNavigation();
  return (
    <View style={[styles.links, style]}>
      {children}
      {PAGES.map((page) => (
        <Button
          key={page}
          label={t(`links.${page}`)}
          accessibilityLabel={t(`${page}.title`)}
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
