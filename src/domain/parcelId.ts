/** The parts of a 14-character cadastral ID, with their zero padding. */
export function splitParcelId(id: string) {
  return {
    inseeCode: id.slice(0, 5),
    prefix: id.slice(5, 8),
    section: id.slice(8, 10),
    number: id.slice(10),
  };
}

export function stripPadding(value: string): string {
  return value.replace(/^0+(?=.)/, '');
}

/**
 * "AB 123", or "073 AL 104" when the prefix tells two parcels of a commune apart. The numeric
 * sections of Alsace and Moselle are labelled, because "64 1" reads as one number.
 */
export function formatParcelReference(id: string): string {
  const parts = splitParcelId(id);
  const section = stripPadding(parts.section);
  const number = stripPadding(parts.number);
  const reference = /^\d+$/.test(section)
    ? `section ${section} n° ${number}`
    : `${section} ${number}`;
  return parts.prefix === '000' ? reference : `${parts.prefix} ${reference}`;
}

/** "Bordeaux · AB 123". No line breaks inside the reference. */
export function formatParcelTitle(id: string, communeName: string): string {
  return `${communeName} · ${formatParcelReference(id).replaceAll(' ', '\u00a0')}`;
}
