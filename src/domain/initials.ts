/** The first letters of the first and last words: "Anne-Marie de La Tour" gives "AT". */
export function getInitials(fullName: string): string {
  const [first = '', ...others] = fullName.trim().split(/\s+/);
  return [first, others.at(-1) ?? ''].map(([letter = '']) => letter.toUpperCase()).join('');
}
