import type { Endpoints, Refusals } from './endpoint';

export const coachingApi = {} as const satisfies Endpoints;

export const coachingRefusals = {} as const satisfies Refusals;
