import { useTranslation } from 'react-i18next';

import type { Watch } from '../../domain/api.gen';
import { formatParcelTitle } from '../../domain/parcelId';
import { useFormat } from '../../hooks/useFormat';
import { useUnwatch } from '../../hooks/useUnwatch';
import { ParcelRow } from '../parcel/ParcelRow';
import { Card, IconButton } from '../ui';
import { useOpenWatchedParcel } from './useOpenWatchedParcel';

export function WatchCard({ watch }: { watch: Watch }) {
  const { t } = useTranslation('watch');
  const { formatMoment } = useFormat();
  const openParcel = useOpenWatchedParcel();
  const unwatch = useUnwatch();
  const { parcel, active, lastCheckedAt } = watch;
  return (
    <Card isPadded={false}>
      <ParcelRow
        parcel={parcel}
        subtitle={active ? t('checked', { moment: formatMoment(lastCheckedAt) }) : t('inactive')}
        onPress={() => openParcel(parcel.id)}
        action={
          <IconButton
            icon="eye-off-outline"
            variant="plain"
            label={t('unwatch', { parcel: formatParcelTitle(parcel.id, parcel.communeName) })}
            onPress={() => unwatch(watch)}
          />
        }
      />
    </Card>
  );
}
