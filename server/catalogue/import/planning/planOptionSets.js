import { isDeepStrictEqual } from 'node:util';
import { listStoredOptionSets } from '../storage/readQueries.js';

/** Compares `optionSets` with the stored ones. Each set in the result adds its `path`, and a changed one `stored`. */
export async function planOptionSets(database, optionSets) {
  const storedSets = await listStoredOptionSets(
    database,
    optionSets.map(({ id }) => id),
  );
  const storedById = new Map(storedSets.map((set) => [set.id, set]));
  const plannedSets = optionSets.flatMap((set, index) => {
    const stored = storedById.get(set.id);
    return isDeepStrictEqual(set, stored) ? [] : { ...set, stored, path: ['optionSets', index] };
  });
  return {
    newOptionSets: plannedSets.filter(({ stored }) => !stored),
    changedOptionSets: plannedSets.filter(({ stored }) => stored),
  };
}
