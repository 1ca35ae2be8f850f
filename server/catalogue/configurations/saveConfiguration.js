import { hash, randomBytes } from 'node:crypto';
import { getLineKey } from '@hobandhatch/domain/catalogue/options/model/selections.js';
import { resolveSelections } from '@hobandhatch/domain/catalogue/options/resolveSelections.js';
import { listBlockingProblems } from '@hobandhatch/domain/catalogue/options/savedSelections.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { upsertConfiguration } from './queries.js';

const SHARE_CODE_BYTES = 16;

/** Saves `selections` of `product` for `userId`, which is absent for a guest. A repeat returns the same row. */
export function saveConfiguration({ clock }, database, { userId = null, product, selections, isShared }) {
  const item = resolveSelections(product, selections);
  const problems = listBlockingProblems(item.problems);
  if (problems.length > 0) throw new ApiError('invalid_selections', { problems });

  const configuration = { productId: product.id, selections: item.selections };
  return upsertConfiguration(database, {
    ...configuration,
    userId,
    isShared,
    identityHash: hash('sha256', `${userId}:${getLineKey(configuration)}`),
    // Hexadecimal, because messaging apps cut trailing punctuation from a link.
    shareCode: randomBytes(SHARE_CODE_BYTES).toString('hex'),
    createdAt: clock.now(),
  });
}
