import type { Parcel } from '../../domain/api.gen';
import { formatParcelTitle } from '../../domain/parcelId';
import { ListRow, type ListRowProps } from '../ui';
import { ParcelThumbnail } from './ParcelThumbnail';

type Props = Omit<ListRowProps, 'title' | 'icon' | 'leading'> & {
  parcel: Pick<Parcel, 'id' | 'communeName' | 'geometry'>;
};

export function ParcelRow({ parcel, ...rowProps }: Props) {
  return (
    <ListRow
      {...rowProps}
      title={formatParcelTitle(parcel.id, parcel.communeName)}
      leading={<ParcelThumbnail geometry={parcel.geometry} />}
    />
  );
}
