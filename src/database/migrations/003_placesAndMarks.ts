export const createPlacesAndMarks = '';
