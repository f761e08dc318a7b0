import type { Endpoints, Refusals } from './endpoint';

export const portalApi = {} as const satisfies Endpoints;

export const portalRefusals = {} as const satisfies Refusals;
