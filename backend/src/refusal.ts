import { REFUSALS, type RefusalCode } from '@agency/core/api';
import type { RefusalBody } from '@agency/core/contract/endpoint';

/** An answer of "no" that the caller is meant to read. Anything else that is thrown is a fault. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly details?: Record<string, unknown>,
  ) {
    super(message);
  }

  get status(): number {
    return REFUSALS[this.code];
  }

  get body(): RefusalBody<RefusalCode> {
    return { error: this.code, message: this.message, details: this.details };
  }
}

export function refuse(code: RefusalCode, message: string, details?: Record<string, unknown>): never {
  throw new Refusal(code, message, details);
}

/** The one answer for a record that is missing, another agent's or another agency's. */
export function notFound(): never {
  refuse('not_found', 'Not found');
}
