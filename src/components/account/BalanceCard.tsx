import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Account } from '../../domain/api.gen';
import { getLastValidDay } from '../../domain/credit';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme';
import { Button, Card, Divider, Text } from '../ui';
import { QuotaMeters } from './QuotaMeters';

/** At the default text size. With larger text, the button wraps below the balance. */
const MIN_BALANCE_WIDTH = 170;

export function BalanceCard({ account, onAdd }: { account: Account; onAdd?: () => void }) {
  const { t } = useTranslation('account');
  const { formatDay } = useFormat();
  const { fontScale } = useWindowDimensions();
  const { creditCount: count, monthlyCreditExpiresAt, quota } = account;
  const expiry = monthlyCreditExpiresAt
    ? t('balance.free', { count, date: formatDay(getLastValidDay(monthlyCreditExpiresAt)) })
    : t(count > 0 ? 'balance.noExpiry' : 'balance.empty');

  return (
    <Card style={styles.card}>
      <View style={[styles.row, styles.wrap]}>
        <View
          accessible
          style={[styles.row, styles.balance, { flexBasis: MIN_BALANCE_WIDTH * fontScale }]}
          testID="balance"
        >
          <Text variant="display">{count}</Text>
          <View style={styles.fill}>
            <Text variant="strong">{t('balance.available', { count })}</Text>
            <Text variant="caption" color="secondary">
              {expiry}
            </Text>
          </View>
        </View>
        {onAdd ? (
          <Button
            label={t('balance.add')}
            accessibilityLabel={t('balance.addLabel')}
            variant="text"
            isCompact
            onPress={onAdd}
            style={styles.add}
          />
        ) : null}
      </View>
      <Divider />
      <QuotaMeters quota={quota} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  wrap: { flexWrap: 'wrap', rowGap: 0 },
  balance: { flexGrow: 1, flexShrink: 1 },
  fill: { flex: 1 },
  add: { alignSelf: 'center' },
});
