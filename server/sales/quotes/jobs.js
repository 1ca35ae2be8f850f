import { expireQuotes } from './expireQuotes.js';

// Hourly, because the schedule is in UTC and UK midnight moves with the clock change.
export const quoteJobs = [
  { name: 'expire-quotes', cron: '0 * * * *', run: (context) => expireQuotes(context) },
];
