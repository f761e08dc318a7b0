import type { Failure } from '@/services/failure';
import { write } from '@/store/endpoints';
import { finishPortalConnection } from './endpoints';

/** What the portal put in the return address. */
type PortalAnswer = { state?: unknown; code?: unknown };

const REFUSED: Failure = { code: 'portal_refused', status: 400, details: {} };
const exchanges = new Map<string, Promise<Failure | null>>();

/**
 * Posts the portal's answer, and gives the failure if there is one. On Android both the browser session and
 * the return screen receive it, but a state works only once, so they share one call.
 */
export function finishConnection({ state, code }: PortalAnswer): Promise<Failure | null> {
  if (typeof state !== 'string' || typeof code !== 'string') return Promise.resolve(REFUSED);
  const exchange =
    exchanges.get(state) ??
    write(finishPortalConnection, { body: { state, code } }).then((outcome) =>
      outcome.ok ? null : outcome.error,
    );
  exchanges.set(state, exchange);
  return exchange;
}
