import { pluralizeNoun } from '../platform/wording.js';

/** Names the first of `lines` and counts the rest of `lineCount`: "2 × Fryer and 3 more items". */
export function summarizeLines(lines, lineCount = lines.length) {
  const [{ qty, title }] = lines;
  const otherCount = lineCount - 1;
  if (otherCount === 0) return `${qty} × ${title}`;
  return `${qty} × ${title} and ${otherCount} more ${pluralizeNoun('item', otherCount)}`;
}
