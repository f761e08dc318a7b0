import type { Route } from '../access/route';

export const offlineRoutes: Route[] = [];
