import { useTranslation } from 'react-i18next';

import type { Zone, Zoning } from '../../domain/api.gen';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useZoning } from '../../services/parcelData';
import { Button, Notice, Skeleton, Text } from '../ui';
import { BlockMessage } from './BlockMessage';
import { DataBlock } from './DataBlock';
import { ZoneRow } from './ZoneRow';

/** One link for each document: the zones of a plan usually share their regulation. */
function RegulationLinks({ zones }: { zones: Zone[] }) {
  const { t } = useTranslation('zoning');
  const openLink = useOpenLink();
  const urls = [...new Set(zones.flatMap((zone) => zone.regulationUrl ?? []))];

  function getLabel(url: string): string {
    if (urls.length === 1) return t('regulation.open');
    const codes = zones.filter((zone) => zone.regulationUrl === url).map((zone) => zone.code);
    return t('regulation.openFor', { codes: codes.join(', ') });
  }

  return urls.map((url) => (
    <Button
      key={url}
      variant="text"
      isCompact
      icon="open-in-new"
      label={getLabel(url)}
      onPress={() => openLink(url)}
    />
  ));
}

function ZoningContent({ zoning }: { zoning: Zoning }) {
  const { t } = useTranslation('zoning');
  const { document, zones, isPointOnly } = zoning;
  const isSplit = zones.length > 1;
  const hasPlan = document === 'local_plan' || document === 'communal_map';
  return (
    <>
      {!hasPlan && (
        <BlockMessage title={t(`${document}.title`)} message={t(`${document}.message`)} />
      )}
      {isSplit && (
        <BlockMessage
          title={t('split.title', { count: zones.length })}
          message={t(zoning.buildability === 'mixed' ? 'split.mixed' : 'split.uniform')}
        />
      )}
      {zones.map((zone) => (
        <ZoneRow key={`${zone.code}/${zone.category}`} zone={zone} isSplit={isSplit} />
      ))}
      {isPointOnly && <Notice tone="neutral" message={t('pointOnly')} />}
      <Text variant="small" color="muted">
        {hasPlan && `${t(`${document}.explanation`)} `}
        {t('certificate')}
      </Text>
      <RegulationLinks zones={zones} />
    </>
  );
}

export function ZoningBlock({ parcelId }: { parcelId: string }) {
  const { t } = useTranslation('zoning');
  const query = useZoning(parcelId);
  return (
    <DataBlock
      testID="zoning-block"
      icon="home-city-outline"
      title={t('title')}
      source={t('source')}
      query={query}
      freshness={query.data}
      renderData={(zoning) => <ZoningContent zoning={zoning} />}
      skeleton={
        <>
          <Skeleton height={58} />
          <Skeleton height={64} />
          <Skeleton width="45%" height={44} />
        </>
      }
    />
  );
}
