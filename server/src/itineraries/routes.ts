import type { RoutePlugin } from '../dependencies.js';

export const itineraryRoutes: RoutePlugin = async () => {};
