import type { Endpoints, Refusals } from './endpoint';

export const importsApi = {} as const satisfies Endpoints;

export const importsRefusals = {} as const satisfies Refusals;
