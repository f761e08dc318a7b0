import type { Endpoints, Refusals } from './endpoint';

export const reportsApi = {} as const satisfies Endpoints;

export const reportsRefusals = {} as const satisfies Refusals;
