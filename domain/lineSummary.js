/** Names the first of `lines` and counts the rest: "2 × Fryer and 3 more". */
export function summariseLines([{ qty, title }, ...otherLines]) {
  return `${qty} × ${title}${otherLines.length > 0 ? ` and ${otherLines.length} more` : ''}`;
}
