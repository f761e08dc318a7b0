import type { Endpoints, Refusals } from './endpoint';

export const billingApi = {} as const satisfies Endpoints;

export const billingRefusals = {} as const satisfies Refusals;
