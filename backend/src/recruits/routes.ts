import type { Route } from '../access/route';

export const recruitsRoutes: Route[] = [];
