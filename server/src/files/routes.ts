import type { RoutePlugin } from '../dependencies.js';

export const fileRoutes: RoutePlugin = async () => {};
