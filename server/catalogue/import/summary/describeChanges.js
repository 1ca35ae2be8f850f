import { hash } from 'node:crypto';
import { mapReplacementTimes } from '../storage/replacedValues.js';
import { listDifferences } from './listDifferences.js';

const MAX_VALUE_LENGTH = 200;
const CONTEXT_LENGTH = 30;

/** Spacing is ignored, because a cell does not keep it. */
const hashValue = (key, text) => hash('md5', `${key}\n${text.replace(/\s{2,}|[^\S ]/g, ' ')}`);

/** Shortens two long texts to the parts where they start to differ. */
function excerptValues(before, after) {
  if (Math.max(before.length, after.length) <= MAX_VALUE_LENGTH) return { before, after };
  let commonLength = 0;
  while (commonLength < before.length && before[commonLength] === after[commonLength]) commonLength += 1;
  const startIndex = Math.max(0, commonLength - CONTEXT_LENGTH);
  const endIndex = startIndex + MAX_VALUE_LENGTH;
  const excerptText = (text) =>
    `${startIndex > 0 ? '…' : ''}${text.slice(startIndex, endIndex).toWellFormed()}${text.length > endIndex ? '…' : ''}`;
  return { before: excerptText(before), after: excerptText(after) };
}

/**
 * Returns the `changes` of `plan`, and the `replacedHashes` of the values that they overwrite. A change that restores
 * an overwritten value has the `undoneEditAt` of that edit. Those changes and removals come first.
 */
export async function describeChanges(database, plan) {
  const differences = listDifferences(plan);
  const afterHashes = differences.map(({ key, after }) => key && hashValue(key, after));
  const replacedHashes = differences.flatMap(({ key, before }) => (key ? hashValue(key, before) : []));
  const timesByHash = await mapReplacementTimes(database, afterHashes.filter(Boolean));
  const changes = differences.map((difference, index) =>
    Object.assign(difference, excerptValues(difference.before, difference.after), {
      key: undefined,
      undoneEditAt: timesByHash.get(afterHashes[index])?.toISOString(),
    }),
  );
  const isLoss = ({ undoneEditAt, isRemoval }) => Boolean(undoneEditAt || isRemoval);
  return {
    changes: changes.sort((left, right) => isLoss(right) - isLoss(left)),
    replacedHashes,
  };
}
