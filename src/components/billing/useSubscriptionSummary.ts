import { useTranslation } from 'react-i18next';

import { getSubscriptionState } from '../../domain/entitlement';
import { useFormat } from '../../hooks/useFormat';
import { useAccount } from '../../services/account';

/** "Veille active jusqu’au 9 février" */
export function useSubscriptionSummary(): string {
  const { t } = useTranslation('billing');
  const { formatDay } = useFormat();
  const entitlement = useAccount().data?.entitlement;
  const date = entitlement?.expiresAt ? formatDay(entitlement.expiresAt) : '';
  return t(`subscription.${getSubscriptionState(entitlement)}`, { date });
}
