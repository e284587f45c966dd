import type { RoutePlugin } from '../dependencies.js';

export const billingRoutes: RoutePlugin = async () => {};
