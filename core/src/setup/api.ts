import { z } from 'zod';
import type { Endpoints } from '../contract/endpoint';

const setup = z.object({ finished: z.boolean() });

export const setupApi = {
  getSetup: {
    method: 'GET',
    path: '/setup',
    summary: "Whether the owner has been through setup's last step",
    reply: setup,
  },
  finishSetup: { method: 'POST', path: '/setup/finish', summary: "End setup's last step", reply: setup },
} as const satisfies Endpoints;
