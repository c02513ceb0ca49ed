import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { useRisks } from '../../services/parcelData';
import { Divider, Skeleton, Text } from '../ui';
import { DataBlock, RetryButton } from './DataBlock';
import { HAZARDS, RiskRow } from './RiskRow';

export function RisksBlock({ parcelId }: { parcelId: string }) {
  const { t } = useTranslation('risks');
  const query = useRisks(parcelId);
  return (
    <DataBlock
      testID="risks-block"
      icon="shield-alert-outline"
      title={t('title')}
      source={t('source')}
      query={query}
      freshness={query.data}
      renderData={(risks) => (
        <>
          {HAZARDS.map((hazard) => (
            <Fragment key={hazard}>
              <RiskRow hazard={hazard} risk={risks[hazard]} />
              <Divider />
            </Fragment>
          ))}
          {HAZARDS.some((hazard) => risks[hazard].basis === 'provider_failure') && (
            <RetryButton title={t('title')} onRetry={query.refetch} />
          )}
          <Text variant="small" color="muted">
            {t('disclaimer')}
          </Text>
        </>
      )}
      skeleton={
        <>
          {HAZARDS.map((hazard) => (
            <Skeleton key={hazard} height={69} />
          ))}
          <Skeleton width="80%" height={64} />
        </>
      }
    />
  );
}
