/** The wording that validation and availability share. */
import { formatList } from '../../platform/wording.js';

const MAX_LISTED_NAMES = 5;

/**
 * Joins `{ option, choice }` entries as "A (Base), B (Door) and C (Gas type)", with `conjunction` before the last.
 * Each includes its option, because labels such as "None" repeat within a product.
 */
export function formatChoiceNames(entries, conjunction) {
  const names = entries
    .slice(0, MAX_LISTED_NAMES)
    .map(({ option, choice }) => `${choice.label} (${option.name})`);
  if (entries.length > names.length) names.push(`${entries.length - names.length} more`);
  return formatList(names, conjunction);
}
