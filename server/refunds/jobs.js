export const refundJobs = [];
