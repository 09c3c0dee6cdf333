export const competitionScreens = {};
