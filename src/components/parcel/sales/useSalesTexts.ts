import { useTranslation } from 'react-i18next';

import type { SalesPage } from '../../../domain/api.gen';
import { useFormat } from '../../../hooks/useFormat';

/** `parcelId` is in a territory that the sales dataset omits. Every overseas code starts with 97. */
function getUncoveredTerritory(parcelId: string) {
  if (parcelId.startsWith('976')) return 'mayotte';
  return parcelId.startsWith('97') ? 'overseasCollectivity' : 'alsaceMoselle';
}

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
    const territory = getUncoveredTerritory(parcelId);
    return { title: t('notCovered.title'), message: t(`notCovered.${territory}`) };
  }

  return { describePeriod, describeAbsence };
}
