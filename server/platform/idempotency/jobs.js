import { addDuration } from '@hobandhatch/domain/platform/ukTime.js';
import { deleteIdempotencyKeys } from './queries.js';

// Longer than a device is likely to stay offline with a request that it will repeat.
const RETENTION_DAYS = 30;

export const deleteExpiredIdempotencyKeysJob = {
  name: 'delete-expired-idempotency-keys',
  cron: '29 * * * *',
  run: ({ pool, clock }) => deleteIdempotencyKeys(pool, addDuration(clock.now(), { days: -RETENTION_DAYS })),
};
