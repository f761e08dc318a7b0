import type { Endpoints } from './endpoint';

export const offlineApi = {} as const satisfies Endpoints;
