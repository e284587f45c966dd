import type { RoutePlugin } from '../dependencies.js';

export const healthRoutes: RoutePlugin = async () => {};
