import type { Route } from '../access/route';

export const portalRoutes: Route[] = [];
