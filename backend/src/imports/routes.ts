import type { Route } from '../access/route';

export const importsRoutes: Route[] = [];
