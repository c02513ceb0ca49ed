import { useTranslation } from 'react-i18next';

import type { Parcel } from '../../domain/api.gen';
import { formatParcelTitle } from '../../domain/parcelId';
import { useFormat } from '../../hooks/useFormat';
import { useRecentParcelsStore } from '../../stores/recentParcels';
import { ParcelRow } from '../parcel/ParcelRow';
import { IconButton, ListRow, RowsCard, SectionTitle } from '../ui';

const EXAMPLES = [
  { name: 'address', icon: 'map-marker-outline' },
  { name: 'commune', icon: 'city-variant-outline' },
  { name: 'reference', icon: 'vector-polygon' },
] as const;

function SearchExamples() {
  const { t } = useTranslation('search');
  return (
    <>
      <SectionTitle title={t('examples.title')} />
      <RowsCard>
        {EXAMPLES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`examples.${name}.title`)}
            subtitle={t(`examples.${name}.text`)}
          />
        ))}
      </RowsCard>
    </>
  );
}

/** Until the user has opened a parcel, this shows what the field accepts. */
export function RecentParcels({ onChoose }: { onChoose: (parcel: Parcel) => void }) {
  const { t } = useTranslation('search');
  const { formatArea, formatRelativeDay } = useFormat();
  const { entries, removeParcel } = useRecentParcelsStore();
  if (entries.length === 0) return <SearchExamples />;

  function describeVisit({ areaM2 }: Parcel, lastViewedAt: string): string {
    const day = formatRelativeDay(lastViewedAt);
    return areaM2 === undefined ? day : `${formatArea(areaM2)} · ${day}`;
  }

  return (
    <>
      <SectionTitle title={t('recent.title')} />
      <RowsCard>
        {entries.map(({ parcel, lastViewedAt }) => (
          <ParcelRow
            key={parcel.id}
            parcel={parcel}
            subtitle={describeVisit(parcel, lastViewedAt)}
            onPress={() => onChoose(parcel)}
            action={
              <IconButton
                icon="close"
                variant="plain"
                label={t('recent.remove', {
                  parcel: formatParcelTitle(parcel.id, parcel.communeName),
                })}
                onPress={() => removeParcel(parcel.id)}
              />
            }
          />
        ))}
      </RowsCard>
    </>
  );
}
