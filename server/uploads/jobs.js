export const uploadJobs = [];
