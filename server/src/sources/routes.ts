import type { RoutePlugin } from '../dependencies.js';

export const sourceRoutes: RoutePlugin = async () => {};
