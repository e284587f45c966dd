import type { RoutePlugin } from '../dependencies.js';

export const venueRoutes: RoutePlugin = async () => {};
