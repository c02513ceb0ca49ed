import { useTranslation } from 'react-i18next';

import type { SearchResult } from '../../domain/api.gen';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { ApiError } from '../../services/errors';
import type { LocationSearch } from '../../services/search';
import { ParcelThumbnail } from '../parcel/ParcelThumbnail';
import {
  Button,
  EmptyState,
  ErrorNotice,
  ErrorState,
  ListRow,
  ListSkeleton,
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

type Props = {
  search: LocationSearch;
  onChoose: (result: SearchResult) => void;
  onUseReference: () => void;
};

export function SearchResults({ search, onChoose, onUseReference }: Props) {
  const { t } = useTranslation('search');
  const { results, error, isSearching, refetch } = search;
  const summary = results.length ? t('resultCount', { count: results.length }) : t('empty.title');
  useAnnouncement(isSearching || error ? undefined : summary);

  if (results.length > 0) {
    return (
      <RowsCard>
        {results.map((result) => (
          <ListRow
            key={`${result.kind}/${result.id}`}
            title={result.title}
            subtitle={result.subtitle}
            icon={ICONS[result.kind]}
            leading={
              result.parcel && (
                <ParcelThumbnail geometry={result.parcel.geometry} size={THUMBNAIL_SIZE} />
              )
            }
            onPress={() => onChoose(result)}
          />
        ))}
      </RowsCard>
    );
  }
  if (isSearching) return <ListSkeleton />;
  // A refusal says how to correct the text, so a retry would not help.
  if (error instanceof ApiError && error.status < 500) return <ErrorNotice error={error} />;
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  return (
    <EmptyState icon="magnify" title={t('empty.title')} message={t('empty.message')}>
      <Button variant="secondary" label={t('empty.action')} onPress={onUseReference} />
    </EmptyState>
  );
}
