import { deleteOldAppErrors } from './queries.js';

export const appErrorJobs = [
  {
    name: 'delete-old-app-errors',
    cron: '40 3 * * *',
    run: ({ pool, clock }) => deleteOldAppErrors(pool, clock.now()),
  },
];
