import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import type { Request } from '../../domain/api.gen';
import { useFormat } from '../../hooks/useFormat';
import { Card } from '../ui';
import { RequestRow } from './RequestRow';

export const RequestCard = memo(function RequestCard({ request }: { request: Request }) {
  const { formatRelativeDay } = useFormat();
  const navigation = useNavigation();
  return (
    <Card isPadded={false} testID="request-card">
      <RequestRow
        request={request}
        date={formatRelativeDay(request.createdAt)}
        onPress={() => navigation.navigate('RequestDetail', { requestId: request.id })}
      />
    </Card>
  );
});
