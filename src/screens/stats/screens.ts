export const statsScreens = {};
