import type { RoutePlugin } from '../dependencies.js';

export const placeRoutes: RoutePlugin = async () => {};
