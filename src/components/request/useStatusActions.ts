import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../adapters';
import type { RequestStatus } from '../../domain/api.gen';
import { useDescribeError } from '../../hooks/useDescribeError';
import { useChangeStatus } from '../../services/requests';
import { showSnackbar } from '../../stores/snackbar';

/** The next step's button replaces the pressed one, so it stays busy for longer than a double tap. */
const DOUBLE_TAP_INTERVAL_MS = 400;

export function useStatusActions(requestId: string) {
  const { t } = useTranslation('requests');
  const { haptics } = useAdapters();
  const describeError = useDescribeError();
  const { mutateAsync, isPending } = useChangeStatus(requestId);

  async function changeStatus(change: RequestStatus | 'undo') {
    const doubleTapDelay = new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
    try {
      await mutateAsync(change);
      haptics.playSuccess();
      if (change === 'undo') showSnackbar(t('actions.undone'));
    } catch (error) {
      showSnackbar(describeError(error));
    }
    await doubleTapDelay;
  }

  return { changeStatus, isPending };
}
