import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  formatDate,
  formatDateTime,
  formatDay,
  formatMoment,
  formatMonth,
  formatRelativeDay,
  type DateInput,
} from '../domain/formatDate';
import {
  formatArea,
  formatDistance,
  formatEuros,
  formatInteger,
  formatPricePerM2,
} from '../domain/formatNumber';
import { selectLanguage } from '../domain/language';

/** The formatters of src/domain, bound to the current language and time. */
export function useFormat() {
  const { i18n } = useTranslation();
  const language = selectLanguage([i18n.language]);
  return useMemo(
    () => ({
      formatInteger,
      formatEuros,
      formatPricePerM2,
      formatArea,
      formatDistance: (distanceM: number) => formatDistance(distanceM, language),
      formatDate: (date: DateInput) => formatDate(date, language),
      formatMonth: (date: DateInput) => formatMonth(date, language),
      formatDay: (date: DateInput) => formatDay(date, language, new Date()),
      formatDateTime: (date: DateInput) => formatDateTime(date, language, new Date()),
      formatRelativeDay: (date: DateInput) => formatRelativeDay(date, language, new Date()),
      formatMoment: (date: DateInput) => formatMoment(date, language, new Date()),
    }),
    [language],
  );
}
