export const basketErrors = {};
