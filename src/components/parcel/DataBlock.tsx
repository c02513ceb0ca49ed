import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../theme';
import { Button, Card, Icon, Text, type IconName } from '../ui';
import { AsOfLabel, type Freshness } from './AsOfLabel';
import { BlockMessage } from './BlockMessage';
import { SplitLine } from './SplitLine';

type RetryProps = { title: string; onRetry: () => unknown };

export function RetryButton({ title, onRetry }: RetryProps) {
  const { t } = useTranslation(['parcel', 'common']);
  return (
    <Button
      variant="secondary"
      isCompact
      icon="refresh"
      label={t('common:retry')}
      accessibilityLabel={t('block.retry', { title })}
      onPress={onRetry}
    />
  );
}

function BlockFailure({ title, onRetry }: RetryProps) {
  const { t } = useTranslation('parcel');
  const isOnline = useIsOnline();
  useAnnouncement(`${title}. ${t('block.unavailable')}`);
  return (
    <>
      <BlockMessage
        title={t('block.unavailable')}
        message={t(isOnline ? 'block.failure' : 'block.offline')}
      />
      <RetryButton title={title} onRetry={onRetry} />
    </>
  );
}

type Props<Data> = {
  icon: IconName;
  title: string;
  source: string;
  query: UseQueryResult<Data>;
  freshness?: Freshness;
  skeleton: ReactNode;
  renderData: (data: Data) => ReactNode;
  testID: string;
};

/** A card of public data that loads, fails and ages independently of the others. */
export function DataBlock<Data>({
  icon,
  title,
  source,
  query,
  freshness,
  skeleton,
  renderData,
  testID,
}: Props<Data>) {
  const { t } = useTranslation('parcel');
  return (
    <Card testID={testID}>
      <SplitLine>
        <View style={styles.title}>
          <Icon name={icon} size={20} />
          <Text variant="heading" role="heading" style={styles.titleText}>
            {title}
          </Text>
        </View>
        <Text variant="small" color="muted">
          {source}
        </Text>
      </SplitLine>
      {query.data !== undefined ? (
        <>
          <AsOfLabel query={query} freshness={freshness} />
          {renderData(query.data)}
        </>
      ) : query.isError ? (
        <BlockFailure title={title} onRetry={query.refetch} />
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label={t('block.loading', { title })}
          style={styles.skeleton}
        >
          {skeleton}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: spacing.sm },
  titleText: { flexShrink: 1 },
  skeleton: { gap: spacing.sm },
});
