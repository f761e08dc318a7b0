import type { Endpoints, Refusals } from './endpoint';

export const targetsApi = {} as const satisfies Endpoints;

export const targetsRefusals = {} as const satisfies Refusals;
