import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing, usePalette } from '../../theme';
import { Icon, Text } from '../ui';

/** What the server says of a response that it took from its own cache. */
export type Freshness = { fetchedAt: string; isStale: boolean };

type Props = { query: Pick<UseQueryResult, 'isError' | 'dataUpdatedAt'>; freshness?: Freshness };

/** Dates data that may be outdated: offline, after a failed refresh, or stale on the server. */
export function AsOfLabel({ query, freshness }: Props) {
  const { t } = useTranslation('parcel');
  const { formatDate } = useFormat();
  const { text, chip } = usePalette().tones.warning;
  const isOnline = useIsOnline();
  if (isOnline && !query.isError && !freshness?.isStale) return null;

  const date = formatDate(freshness?.fetchedAt ?? query.dataUpdatedAt);
  return (
    <View style={[styles.label, { backgroundColor: chip }]}>
      <Icon name={isOnline ? 'history' : 'cloud-off-outline'} size={15} color={text} />
      <Text variant="chip" style={[styles.text, { color: text }]}>
        {t('block.asOf', { date })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: spacing.sm,
  },
  text: { flexShrink: 1 },
});
