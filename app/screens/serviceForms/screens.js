export const serviceFormScreens = {};
