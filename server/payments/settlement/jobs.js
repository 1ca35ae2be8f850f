import { expireOrdersJob } from './expireOrders.js';
import { reconcilePaymentsJob } from './reconcileAttempt.js';

export const paymentJobs = [reconcilePaymentsJob, expireOrdersJob];
