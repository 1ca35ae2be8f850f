/** The wording that validation and availability share. */

/** Joins `["A", "B", "C"]` as "A, B and C", with `conjunction` before the last. */
export function joinNames(names, conjunction) {
  if (names.length < 2) return names.join('');
  return `${names.slice(0, -1).join(', ')} ${conjunction} ${names.at(-1)}`;
}

/** Includes the option, because labels such as "None" repeat within a product. */
export function formatChoiceName({ option, choice }) {
  return `${choice.label} (${option.name})`;
}
