import { NONE } from './compileRules.js';

const MAX_CONFLICT_COUNT = 2;

/**
 * Returns, for each choice, how many rules it would break in `solution`, up to MAX_CONFLICT_COUNT.
 * This is the min-conflicts heuristic. It orders the search and never changes a result.
 */
export function countConflicts({ exclusions, clauseByOwner, clausesByMember }, solution) {
  const conflictCounts = clauseByOwner.map((clause) => (clause === null ? 0 : 1));
  const chosen = solution.filter((choice) => choice !== NONE);
  for (const choice of chosen) {
    for (const { owner } of clausesByMember[choice]) if (owner !== NONE) conflictCounts[owner] = 0;
  }
  for (const choice of chosen) {
    for (const other of exclusions[choice])
      if (conflictCounts[other] < MAX_CONFLICT_COUNT) conflictCounts[other]++;
  }
  return conflictCounts;
}
