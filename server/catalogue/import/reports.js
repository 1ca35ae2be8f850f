/** Wording that the command and the back office share. */
import { formatDateTime } from '@hobandhatch/domain/platform/ukTime.js';
import { formatCount } from '@hobandhatch/domain/platform/wording.js';

const STAGE_LABELS = {
  checkingMedia: 'Checking images and documents',
  checking: 'Comparing products',
  checkingOptions: 'Checking options and prices',
  storingMedia: 'Storing images and documents',
  saving: 'Saving products',
  finishing: 'Updating stock and search',
};

export function formatProgress({ stage, completedCount, totalCount }) {
  if (!totalCount) return STAGE_LABELS[stage];
  return `${STAGE_LABELS[stage]}: ${formatCount(completedCount)} of ${formatCount(totalCount)}`;
}

/** Returns `[label, text]` for the product counts of `summary`, and for each other count above zero. */
export function listSummaryCounts(summary) {
  const productCounts = [
    ['New products', summary.newCount],
    ['Changed products', summary.changedCount],
    ['Unchanged products', summary.unchangedCount],
  ];
  const otherCounts = [
    ['Later edits undone', summary.undoneEditCount],
    ['Removals', summary.removalCount],
    ['New categories', summary.newCategoryCount],
    ['Changed categories', summary.changedCategoryCount],
    ['New option sets', summary.newOptionSetCount],
    ['Changed option sets', summary.changedOptionSetCount],
    ['New images and documents', summary.newMediaCount],
    ...summary.fieldCounts.map(({ label, count }) => [`${label} changes`, count]),
  ];
  return [...productCounts, ...otherCounts.filter(([, count]) => count > 0)].map(([label, count]) => [
    label,
    formatCount(count),
  ]);
}

export const formatUndoneEdit = (undoneEditAt) => `Undoes the edit of ${formatDateTime(undoneEditAt)}`;
