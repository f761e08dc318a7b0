import type { Endpoints, Refusals } from './endpoint';

export const chatApi = {} as const satisfies Endpoints;

export const chatRefusals = {} as const satisfies Refusals;
