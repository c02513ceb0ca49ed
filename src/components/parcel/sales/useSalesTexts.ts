import { useTranslation } from 'react-i18next';

import type { SalesPage } from '../../../domain/api.gen';
import { useFormat } from '../../../hooks/useFormat';

const MAYOTTE_CODE = '976';

/** The wording that the sales block and the Sales screen share. */
export function useSalesTexts(parcelId: string) {
  const { t } = useTranslation('sales');
  const { formatMonth } = useFormat();

  function describePeriod({ periodStart, periodEnd }: SalesPage): string | undefined {
    if (!periodStart || !periodEnd) return undefined;
    return t('period', { start: formatMonth(periodStart), end: formatMonth(periodEnd) });
  }

  /** Says why there is no sale to show. */
  function describeAbsence({ coverage }: SalesPage) {
    if (coverage === 'covered') return { title: t('empty.title'), message: t('empty.message') };
    const territory = parcelId.startsWith(MAYOTTE_CODE) ? 'mayotte' : 'alsaceMoselle';
    return { title: t('notCovered.title'), message: t(`notCovered.${territory}`) };
  }

  return { describePeriod, describeAbsence };
}
