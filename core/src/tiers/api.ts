import { z } from 'zod';
import type { Endpoints } from '../contract/endpoint';
import { idParams, month } from '../contract/fields';
import { TIER_MOVES } from '../figures/readings';

export const tierHistoryApi = {
  getTierHistory: {
    method: 'GET',
    path: '/creators/:id/tiers',
    summary: "A creator's tiers and rank-ups over twelve months, newest first",
    params: idParams,
    reply: z.object({
      months: z.array(
        z.object({ month, tier: z.string().nullable(), tierMove: z.enum(TIER_MOVES).nullable() }),
      ),
    }),
  },
} as const satisfies Endpoints;
