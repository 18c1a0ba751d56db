export const createRides = '';
