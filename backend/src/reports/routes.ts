import type { Route } from '../access/route';

export const reportsRoutes: Route[] = [];
