import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Quota } from '../../domain/api.gen';
import { spacing, usePalette } from '../../theme';
import { Meter, Text } from '../ui';

function QuotaMeter({ title, count, limit }: { title: string; count: number; limit: number }) {
  const { t } = useTranslation('account');
  const palette = usePalette();
  const isReached = count >= limit;
  return (
    <View
      accessible
      role="group"
      aria-label={t('quota.label', { title, count, limit })}
      style={styles.meter}
    >
      <View style={styles.caption}>
        <Text variant="caption" color="secondary" style={styles.title}>
          {title}
        </Text>
        <Text variant="strong" color={isReached ? 'warning' : 'text'}>
          {`${count}/${limit}`}
        </Text>
      </View>
      <Meter value={count} max={limit} color={isReached ? palette.warning : undefined} />
    </View>
  );
}

/** The two legal limits, side by side. It draws no card of its own. */
export function QuotaMeters({ quota }: { quota: Quota }) {
  const { t } = useTranslation('account');
  return (
    <View style={styles.row}>
      <QuotaMeter title={t('quota.week')} count={quota.weekCount} limit={quota.weekLimit} />
      <QuotaMeter title={t('quota.month')} count={quota.monthCount} limit={quota.monthLimit} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 20 },
  meter: { flex: 1, justifyContent: 'space-between', gap: 6 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
});
