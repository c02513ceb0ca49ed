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

/** "AB 123", or "073 AL 104" when the prefix tells two parcels of a commune apart. */
export function formatParcelReference(id: string): string {
  const { prefix, section, number } = splitParcelId(id);
  const reference = `${stripPadding(section)} ${stripPadding(number)}`;
  return prefix === '000' ? reference : `${prefix} ${reference}`;
}

/** "Bordeaux · AB 123". No line breaks inside the reference. */
export function formatParcelTitle(id: string, communeName: string): string {
  return `${communeName} · ${formatParcelReference(id).replaceAll(' ', '\u00a0')}`;
}
