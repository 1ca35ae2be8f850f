import { eraseDeletedAccounts } from './deleteAccount.js';
import { sendPasswordResetJob } from './passwords.js';
import { deleteExpiredSessions } from './sessionQueries.js';

export const accountJobs = [
  sendPasswordResetJob,
  { name: 'erase-deleted-accounts', cron: '17 * * * *', run: eraseDeletedAccounts },
  {
    name: 'delete-expired-sessions',
    cron: '41 3 * * *',
    run: ({ pool, clock }) => deleteExpiredSessions(pool, clock.now()),
  },
];
