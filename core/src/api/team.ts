import type { Endpoints, Refusals } from './endpoint';

export const teamApi = {} as const satisfies Endpoints;

export const teamRefusals = {} as const satisfies Refusals;
