import type { Route } from '../access/route';

export const coachingRoutes: Route[] = [];
