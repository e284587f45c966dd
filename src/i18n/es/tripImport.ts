import type { tripImport as english } from '../en/tripImport';

export const tripImport: typeof english = {};
