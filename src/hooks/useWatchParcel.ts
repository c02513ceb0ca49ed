import { useTranslation } from 'react-i18next';

import { useAdapters } from '../adapters';
import { formatParcelTitle } from '../domain/parcelId';
import { isSubscriptionRequired, useCreateWatch } from '../services/watches';
import { showSnackbar } from '../stores/snackbar';
import { useDescribeError } from './useDescribeError';
import { useEnablePush } from './usePush';

/** Returns a function that watches a parcel and reports the outcome. It never rejects. */
export function useWatchParcel() {
  const { t } = useTranslation('watch');
  const { haptics } = useAdapters();
  const describeError = useDescribeError();
  const { enablePush } = useEnablePush();
  const { mutateAsync: createWatch } = useCreateWatch();

  return async (parcelId: string, onSubscriptionRequired?: () => void) => {
    try {
      const { parcel } = await createWatch(parcelId);
      haptics.playSuccess();
      showSnackbar(t('added', { parcel: formatParcelTitle(parcel.id, parcel.communeName) }));
      void enablePush();
    } catch (error) {
      if (onSubscriptionRequired && isSubscriptionRequired(error)) onSubscriptionRequired();
      else showSnackbar(describeError(error));
    }
  };
}
