import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Quota } from '../../domain/api.gen';
import { spacing, usePalette } from '../../theme';
import { Meter, Text } from '../ui';

/** At the default text size. With larger text, the meters wrap onto two rows. */
const MIN_METER_WIDTH = 110;

function QuotaMeter({ title, count, limit }: { title: string; count: number; limit: number }) {
  const { t } = useTranslation('account');
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const isReached = count >= limit;
  return (
    <View
      accessible
      role="group"
      aria-label={t('quota.label', { title, count, limit })}
      style={[styles.meter, { flexBasis: MIN_METER_WIDTH * fontScale }]}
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
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 20, rowGap: spacing.md },
  meter: { flexGrow: 1, flexShrink: 1, justifyContent: 'space-between', gap: 6 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
});
