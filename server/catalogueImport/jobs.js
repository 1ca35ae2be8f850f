export const catalogueImportJobs = [];
