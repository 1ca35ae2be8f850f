/**
 * Returns a minimal subset of `candidates` that is unsatisfiable together with `fixed`, given that all of
 * them are. This is QuickXplain, which needs a number of solver calls logarithmic in `candidates.length`.
 */
export function findConflict(solver, fixed, candidates, budget) {
  if (!solver.isSatisfiable(fixed, budget)) return [];
  if (candidates.length <= 1) return candidates;
  const firstHalf = candidates.slice(0, candidates.length >> 1);
  const secondHalf = candidates.slice(firstHalf.length);
  const fromSecondHalf = findConflict(solver, fixed.concat(firstHalf), secondHalf, budget);
  return findConflict(solver, fixed.concat(fromSecondHalf), firstHalf, budget).concat(fromSecondHalf);
}
