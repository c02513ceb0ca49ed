/** Joins the lines of a postal address, and keeps the postcode on the line of its town. */
export function formatInlineAddress(address: string): string {
  return address.replace(/^(\d{5}) /m, '$1\u00a0').replaceAll('\n', ', ');
}
