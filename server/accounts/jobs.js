import { eraseDeletedAccounts } from './deletion/deleteAccount.js';
import { deleteExpiredSessions } from './sessions/queries.js';

export const accountJobs = [
  { name: 'erase-deleted-accounts', cron: '17 * * * *', run: eraseDeletedAccounts },
  {
    name: 'delete-expired-sessions',
    cron: '41 3 * * *',
    run: ({ pool, clock }) => deleteExpiredSessions(pool, clock.now()),
  },
];
