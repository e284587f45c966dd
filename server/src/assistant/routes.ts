import type { RoutePlugin } from '../dependencies.js';

export const assistantRoutes: RoutePlugin = async () => {};
