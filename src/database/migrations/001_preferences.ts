export const createPreferences = `
  CREATE TABLE preference (key TEXT PRIMARY KEY, json TEXT NOT NULL);
`;
