import type { RoutePlugin } from '../dependencies.js';

export const guideRoutes: RoutePlugin = async () => {};
