import { sendRefundsJob } from './sendRefund.js';

export const refundJobs = [sendRefundsJob];
