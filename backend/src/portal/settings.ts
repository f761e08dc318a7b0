import { z } from 'zod';
import type { Mode } from '../config';

/** Parses the environment's variables (empty ones removed) into `config.portal`. */
export const portalSettings = ((_mode: Mode) => z.object({})) satisfies (mode: Mode) => z.ZodType;
