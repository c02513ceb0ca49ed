import { useTranslation } from 'react-i18next';

import type { SearchResult } from '../../domain/api.gen';
import { formatParcelTitle } from '../../domain/parcelId';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { isClientError } from '../../services/errors';
import type { LocationSearch } from '../../services/search';
import { ParcelThumbnail } from '../parcel/ParcelThumbnail';
import {
  Button,
  EmptyState,
  ErrorNotice,
  ErrorState,
  ListRow,
  ListSkeleton,
  Notice,
  RetryButton,
  RowsCard,
  type IconName,
} from '../ui';

const ICONS: Record<SearchResult['kind'], IconName> = {
  parcel: 'vector-polygon',
  address: 'map-marker-outline',
  street: 'road-variant',
  commune: 'city-variant-outline',
};
/** The size of the icon tile of the other rows. */
const THUMBNAIL_SIZE = 40;

function ResultRow({ result, onPress }: { result: SearchResult; onPress: () => void }) {
  const { kind, title, subtitle, parcel } = result;
  return (
    <ListRow
      title={parcel ? formatParcelTitle(parcel.id, parcel.communeName) : title}
      subtitle={subtitle}
      icon={ICONS[kind]}
      leading={parcel && <ParcelThumbnail geometry={parcel.geometry} size={THUMBNAIL_SIZE} />}
      onPress={onPress}
    />
  );
}

function PartialNotice({ onRetry }: { onRetry: () => unknown }) {
  const { t } = useTranslation('search');
  return (
    <Notice tone="warning" message={t('partial')}>
      <RetryButton onPress={onRetry} />
    </Notice>
  );
}

type Props = {
  search: LocationSearch;
  onChoose: (result: SearchResult) => void;
  onUseReference: () => void;
};

export function SearchResults({ search, onChoose, onUseReference }: Props) {
  const { t } = useTranslation('search');
  const { results, isPartial, error, isSearching, refetch } = search;
  const summary = results.length ? t('resultCount', { count: results.length }) : t('empty.title');
  useAnnouncement(isSearching || error ? undefined : isPartial ? t('partial') : summary);

  if (results.length > 0) {
    return (
      <>
        {isPartial && <PartialNotice onRetry={refetch} />}
        <RowsCard>
          {results.map((result) => (
            <ResultRow
              key={`${result.kind}/${result.id}`}
              result={result}
              onPress={() => onChoose(result)}
            />
          ))}
        </RowsCard>
      </>
    );
  }
  if (isSearching) return <ListSkeleton />;
  // A refusal says how to correct the text, so a retry would not help.
  if (isClientError(error)) return <ErrorNotice error={error} />;
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (isPartial) return <PartialNotice onRetry={refetch} />;
  return (
    <EmptyState icon="magnify" title={t('empty.title')} message={t('empty.message')}>
      <Button variant="secondary" label={t('empty.action')} onPress={onUseReference} />
    </EmptyState>
  );
}
