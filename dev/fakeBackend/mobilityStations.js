export const mobilityStationsResource = { routes: {} };
