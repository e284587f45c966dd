import type { RoutePlugin } from '../dependencies.js';

export const tripRoutes: RoutePlugin = async () => {};
