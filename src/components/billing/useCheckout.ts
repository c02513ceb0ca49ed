import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../adapters';
import { useDescribeError } from '../../hooks/useDescribeError';
import type { CheckoutOutcome } from '../../services/billing';
import { usePendingGrantStore } from '../../stores/pendingGrants';

/** Runs a purchase or a video, one at a time, and describes its failure. */
export function useCheckout() {
  const { t } = useTranslation('billing');
  const { haptics } = useAdapters();
  const describeError = useDescribeError();
  const grants = usePendingGrantStore((state) => state.grants);
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  /** Returns true when the server granted it. */
  async function runCheckout(kind: 'purchase' | 'video', start: () => Promise<CheckoutOutcome>) {
    setIsRunning(true);
    setErrorMessage(undefined);
    try {
      const outcome = await start();
      if (outcome === 'failed' || outcome === 'unavailable')
        setErrorMessage(t(`${kind}.${outcome}`));
      if (outcome === 'granted') haptics.playSuccess();
      return outcome === 'granted';
    } catch (error) {
      setErrorMessage(describeError(error));
      return false;
    } finally {
      setIsRunning(false);
    }
  }

  // A grant is also in the store during its first attempt, which is not worth a notice.
  const pendingKinds = isRunning ? [] : [...new Set(grants.map((grant) => grant.kind))];
  return { runCheckout, isRunning, errorMessage, pendingKinds };
}
