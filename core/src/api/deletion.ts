import type { Endpoints, Refusals } from './endpoint';

export const deletionApi = {} as const satisfies Endpoints;

export const deletionRefusals = {} as const satisfies Refusals;
