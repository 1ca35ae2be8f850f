export const quoteScreens = {};
