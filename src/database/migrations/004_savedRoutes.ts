export const createSavedRoutes = '';
