import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Account } from '../../domain/api.gen';
import { getLastValidDay } from '../../domain/credit';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme';
import { Button, Card, Divider, Text } from '../ui';
import { QuotaMeters } from './QuotaMeters';

export function BalanceCard({ account, onAdd }: { account: Account; onAdd?: () => void }) {
  const { t } = useTranslation('account');
  const { formatDay } = useFormat();
  const { creditCount: count, monthlyCreditExpiresAt, quota } = account;
  const expiry = monthlyCreditExpiresAt
    ? t('balance.free', { count, date: formatDay(getLastValidDay(monthlyCreditExpiresAt)) })
    : t(count > 0 ? 'balance.noExpiry' : 'balance.empty');

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View accessible style={[styles.row, styles.fill]} testID="balance">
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
  fill: { flex: 1 },
  add: { alignSelf: 'center' },
});
