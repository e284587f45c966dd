import type { RoutePlugin } from '../dependencies.js';

export const accountRoutes: RoutePlugin = async () => {};
