import type { Language } from './language';

const THIN_SPACE = '\u202f';

/** "245 000", rounded. Both languages group digits with a thin space. */
export function formatInteger(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, THIN_SPACE);
}

export function formatEuros(amount: number): string {
  return `${formatInteger(amount)}${THIN_SPACE}€`;
}

export function formatPricePerM2(amount: number): string {
  return `${formatEuros(amount)}/m²`;
}

export function formatArea(areaM2: number): string {
  return `${formatInteger(areaM2)}${THIN_SPACE}m²`;
}

/** "140 m", and "1,2 km" from 1,000 m. */
export function formatDistance(distanceM: number, language: Language): string {
  if (Math.round(distanceM) < 1000) return `${formatInteger(distanceM)}${THIN_SPACE}m`;
  const kilometers = String(Math.round(distanceM / 100) / 10);
  return `${language === 'fr' ? kilometers.replace('.', ',') : kilometers}${THIN_SPACE}km`;
}
