import type { Endpoints, Refusals } from './endpoint';

export const recruitsApi = {} as const satisfies Endpoints;

export const recruitsRefusals = {} as const satisfies Refusals;
