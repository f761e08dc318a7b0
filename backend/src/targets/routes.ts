import type { Route } from '../access/route';

export const targetsRoutes: Route[] = [];
