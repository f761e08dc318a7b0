import type { Endpoints, Refusals } from './endpoint';

export const todayApi = {} as const satisfies Endpoints;

export const todayRefusals = {} as const satisfies Refusals;
