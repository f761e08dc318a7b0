import type { Route } from '../access/route';

export const bonusRoutes: Route[] = [];
