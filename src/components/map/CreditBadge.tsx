import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { useAccount } from '../../services/account';
import { maxFontScales, MIN_TARGET_SIZE } from '../../theme';
import { Icon, Text } from '../ui';
import { Pill } from './Pill';

export function CreditBadge() {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  const count = useAccount().data?.creditCount ?? 0;
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Credits')}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <Pill style={styles.badge}>
        <Icon name="ticket-confirmation-outline" size={16} />
        <Text variant="chip" maxFontSizeMultiplier={maxFontScales.fixed} style={styles.label}>
          {count === 0 ? t('noCredit') : t('creditCount', { count })}
        </Text>
      </Pill>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { alignSelf: 'flex-start', justifyContent: 'center', minHeight: MIN_TARGET_SIZE },
  pressed: { opacity: 0.75 },
  badge: { gap: 6, paddingHorizontal: 14, paddingVertical: 7 },
  label: { flexShrink: 1 },
});
