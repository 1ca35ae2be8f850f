/** Returns `compute`, a function of one argument, with its results kept for as long as the returned function is. */
export function memoizeResults(compute) {
  const results = new Map();
  return (key) => results.get(key) ?? results.set(key, compute(key)).get(key);
}
