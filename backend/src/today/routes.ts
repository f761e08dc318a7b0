import type { Route } from '../access/route';

export const todayRoutes: Route[] = [];
