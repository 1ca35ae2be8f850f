export const catalogueErrors = {};
