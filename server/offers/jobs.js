export const offerJobs = [];
