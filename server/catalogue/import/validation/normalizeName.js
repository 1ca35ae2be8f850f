/**
 * Returns the form in which category and brand names are compared.
 * It ignores case, spacing and punctuation, except between digits: "GN 1/2" is not "GN 12".
 */
export function normalizeName(name) {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll('&', 'and')
    .replace(/\s|(?<!\d)\p{P}|\p{P}(?!\d)/gu, '');
}
