import type { Route } from '../access/route';

export const deletionRoutes: Route[] = [];
