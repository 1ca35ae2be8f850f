import { addDuration } from '@hobandhatch/domain/platform/ukTime.js';
import { deleteUnattachedUploads } from './queries.js';

const UNATTACHED_RETENTION_DAYS = 7;

export const uploadJobs = [
  {
    name: 'delete-abandoned-uploads',
    cron: '20 3 * * *',
    run: ({ pool, clock }) =>
      deleteUnattachedUploads(pool, addDuration(clock.now(), { days: -UNATTACHED_RETENTION_DAYS })),
  },
];
