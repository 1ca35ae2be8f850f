export function quoteIds(ids) {
  return ids.map((id) => `"${id}"`).join(', ');
}
