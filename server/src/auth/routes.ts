import type { RoutePlugin } from '../dependencies.js';

export const authRoutes: RoutePlugin = async () => {};
