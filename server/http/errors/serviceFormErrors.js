export const serviceFormErrors = {};
