import { useTranslation } from 'react-i18next';

import type { UserStatus } from '../../domain/requestTracking';
import { Button } from '../ui';
import type { useStatusActions } from './useStatusActions';

type Props = { status: UserStatus; actions: ReturnType<typeof useStatusActions> };

export function NextStatusButton({ status, actions }: Props) {
  const { t } = useTranslation('requests');
  return (
    <Button
      label={t(`actions.${status}`)}
      icon={status === 'ready_to_post' ? 'email-outline' : 'check'}
      isLoading={actions.isPending}
      onPress={() => actions.changeStatus(status)}
    />
  );
}
