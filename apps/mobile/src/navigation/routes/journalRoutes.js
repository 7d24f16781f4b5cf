export const journalRoutes = [];
