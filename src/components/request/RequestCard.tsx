import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Request } from '../../domain/api.gen';
import { useFormat } from '../../hooks/useFormat';
import { ParcelRow } from '../parcel/ParcelRow';
import { Card } from '../ui';
import { StatusChip } from './StatusChip';

export const RequestCard = memo(function RequestCard({ request }: { request: Request }) {
  const { t } = useTranslation('wizard');
  const { formatRelativeDay } = useFormat();
  const navigation = useNavigation();
  return (
    <Card isPadded={false} testID="request-card">
      <ParcelRow
        parcel={request.parcel}
        subtitle={`${t(`reasons.${request.reason}`)} · ${formatRelativeDay(request.createdAt)}`}
        trailing={<StatusChip request={request} />}
        onPress={() => navigation.navigate('RequestDetail', { requestId: request.id })}
      />
    </Card>
  );
});
