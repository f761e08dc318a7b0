import type { Endpoints, Refusals } from './endpoint';

export const bonusApi = {} as const satisfies Endpoints;

export const bonusRefusals = {} as const satisfies Refusals;
