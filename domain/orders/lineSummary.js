/** Names the first of `lines` and counts the rest: "2 × Fryer and 3 more items". */
export function summariseLines([{ qty, title }, ...otherLines]) {
  if (otherLines.length === 0) return `${qty} × ${title}`;
  return `${qty} × ${title} and ${otherLines.length} more ${otherLines.length === 1 ? 'item' : 'items'}`;
}
