import type { Route } from '../access/route';

export const overviewRoutes: Route[] = [];
