export const tripImport = {};
