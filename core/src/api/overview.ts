import type { Endpoints, Refusals } from './endpoint';

export const overviewApi = {} as const satisfies Endpoints;

export const overviewRefusals = {} as const satisfies Refusals;
