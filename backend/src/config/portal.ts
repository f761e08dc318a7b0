import { z } from 'zod';
import type { Mode } from './mode';

const NEEDED = ['PORTAL_AUTHORIZE_URL', 'PORTAL_TOKEN_URL', 'PORTAL_FEED_URL', 'PORTAL_CLIENT_ID'] as const;

/** Parses the environment's variables (empty ones removed) into `config.portal`. */
export const portalSettings = ((mode: Mode) => {
  const address =
    mode === 'production'
      ? z.url({ protocol: /^https$/, error: 'must start with https://' })
      : z.url({ protocol: /^https?$/, error: 'must start with http:// or https://' });
  return z
    .object({
      PORTAL_AUTHORIZE_URL: address.optional(),
      PORTAL_TOKEN_URL: address.optional(),
      PORTAL_FEED_URL: address.optional(),
      PORTAL_CLIENT_ID: z.string().optional(),
      PORTAL_CLIENT_SECRET: z.string().optional(),
      PORTAL_SCOPE: z.string().default('figures'),
      PORTAL_TIMEOUT_SECONDS: z.coerce.number().int().min(1).max(300).default(30),
    })
    .superRefine((settings, context) => {
      const absent = NEEDED.filter((name) => settings[name] === undefined);
      if (absent.length === NEEDED.length) return;
      for (const name of absent) {
        context.addIssue({
          code: 'custom',
          path: [name],
          message: 'is required with the other portal settings',
        });
      }
    });
}) satisfies (mode: Mode) => z.ZodType;
