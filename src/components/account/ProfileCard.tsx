import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Account } from '../../domain/api.gen';
import { getInitials } from '../../domain/initials';
import { colors, radius } from '../../theme';
import { Card, ListRow, Text } from '../ui';

/** Lets a long address wrap before the "@" rather than inside a word. */
const ZERO_WIDTH_SPACE = '\u200b';

export function ProfileCard({ account, onPress }: { account: Account; onPress: () => void }) {
  const { t } = useTranslation('account');
  const { fullName, email } = account;
  return (
    <Card isPadded={false}>
      <ListRow
        title={fullName}
        subtitle={email.replace('@', `${ZERO_WIDTH_SPACE}@`)}
        accessibilityLabel={t('profile.editLabel', { name: fullName, email })}
        leading={
          <View style={styles.avatar}>
            <Text variant="strong" allowFontScaling={false} style={styles.initials}>
              {getInitials(fullName)}
            </Text>
          </View>
        }
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.navy,
  },
  initials: { color: colors.white },
});
