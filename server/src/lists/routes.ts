import type { RoutePlugin } from '../dependencies.js';

export const listRoutes: RoutePlugin = async () => {};
