const MAX_SLUG_LENGTH = 80;

/** Derives an id from `names`, so that one sheet always gives the same ids. `usedIds` is a Set or Map to avoid. */
export function deriveId(names, usedIds) {
  const words = names
    .join(' ')
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .match(/[a-z\d]+/g) ?? ['item'];
  const slug = words.join('-').slice(0, MAX_SLUG_LENGTH);
  let id = slug;
  for (let suffix = 2; usedIds.has(id); suffix += 1) id = `${slug}-${suffix}`;
  return id;
}

/** Returns the ids of `options` and of their choices. */
export function listOptionIds(options) {
  return options.flatMap(({ id, choices }) => [id, ...choices.map((choice) => choice.id)]);
}
