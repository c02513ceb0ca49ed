import { useBillingSync } from '../hooks/useBillingSync';
import { usePushSync } from '../hooks/usePush';
import { useUnwatchSync } from '../hooks/useUnwatch';
import { useSubmitRecovery } from '../services/submission';

/** A component of its own, so that the updates of these hooks do not render the tabs again. */
export function BackgroundSync() {
  useBillingSync();
  usePushSync();
  useUnwatchSync();
  useSubmitRecovery();
  return null;
}
