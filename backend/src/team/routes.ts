import type { Route } from '../access/route';

export const teamRoutes: Route[] = [];
