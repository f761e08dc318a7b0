import type { Route } from '../access/route';

export const chatRoutes: Route[] = [];
