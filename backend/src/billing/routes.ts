import type { Route } from '../access/route';

export const billingRoutes: Route[] = [];
