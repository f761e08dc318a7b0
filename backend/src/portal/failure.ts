import type { SyncProblem } from '@agency/core/portal/api';

/** The portal did not give what was asked for. The message is for the log and holds no token. */
export class PortalFailure extends Error {
  constructor(
    readonly problem: SyncProblem,
    message: string,
    /** When the portal asked to be tried again. */
    readonly retryAt?: Date,
  ) {
    super(message);
  }
}

/** `Retry-After` is either seconds or an HTTP date. */
export function unavailable({ status, headers }: Response, now: Date): PortalFailure {
  const wait = headers.get('retry-after') ?? '';
  const at = /^\d{1,9}$/.test(wait) ? now.getTime() + Number(wait) * 1000 : Date.parse(wait);
  return new PortalFailure(
    'unreachable',
    `The portal answered ${status}`,
    at > now.getTime() ? new Date(at) : undefined,
  );
}
