import { z } from 'zod';
import type { Mode } from '../config';

/** Parses the environment's variables (empty ones removed) into `config.billing`. */
export const billingSettings = ((_mode: Mode) => z.object({})) satisfies (mode: Mode) => z.ZodType;
