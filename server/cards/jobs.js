export const cardJobs = [];
