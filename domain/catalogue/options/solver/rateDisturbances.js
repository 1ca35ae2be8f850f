import { NONE } from './compileRules.js';

export const MAX_DISTURBANCE = 2;

/**
 * Returns, for each choice, how many rules it would break in `solution`, up to MAX_DISTURBANCE.
 * This is the min-conflicts heuristic. It orders the search and never changes a result.
 */
export function rateDisturbances({ exclusions, clauseByOwner, clausesByMember }, solution) {
  const disturbances = clauseByOwner.map((clause) => (clause === null ? 0 : 1));
  const chosen = solution.filter((choice) => choice !== NONE);
  for (const choice of chosen) {
    for (const { owner } of clausesByMember[choice]) if (owner !== NONE) disturbances[owner] = 0;
  }
  for (const choice of chosen) {
    for (const other of exclusions[choice]) if (disturbances[other] < MAX_DISTURBANCE) disturbances[other]++;
  }
  return disturbances;
}
