import { useTranslation } from 'react-i18next';

import type { UserStatus } from '../../domain/requestTracking';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { Button } from '../ui';
import type { useStatusActions } from './useStatusActions';

type Props = { status: UserStatus; actions: ReturnType<typeof useStatusActions> };

export function NextStatusButton({ status, actions }: Props) {
  const { t } = useTranslation('requests');
  const icon = status === 'ready_to_post' ? 'email-outline' : 'check';
  const isNarrow = useIsNarrow();
  return (
    <Button
      label={t(`actions.${status}`)}
      icon={isNarrow ? undefined : icon}
      isLoading={actions.isPending}
      onPress={() => actions.changeStatus(status)}
    />
  );
}
