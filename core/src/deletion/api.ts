import { z } from 'zod';
import type { Endpoints, Refusals } from '../contract/endpoint';
import { done, text } from '../contract/fields';

export const deletionApi = {
  deleteAgency: {
    method: 'DELETE',
    path: '/agency',
    summary: 'Delete the agency and all its records. The body repeats its name',
    body: z.object({ name: text(200) }),
    reply: done,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account, leaving every agency. An owner deletes their agencies first',
    reply: done,
  },
} as const satisfies Endpoints;

export const deletionRefusals = {
  name_mismatch: 400,
  owns_agency: 409,
} as const satisfies Refusals;
