import { TOPICS } from '@agency/core/live/api';
import { coversToday } from '../access/covers';
import { readAgency } from '../access/enter';
import type { Scope } from '../access/scope';
import type { Services } from '../access/services';
import { nextHourInZone } from '../clock';
import { Refusal } from '../refusal';
import { listenersOf, type Dispatch } from './dispatch';
import { scopeRoomOf } from './rooms';

const TICK_MS = 500;

/** Some changes need no write: a new day, with the cover that begins or ends on it, and a plan that runs out. */
export interface ClockWatch {
  /** Watches the scope's agency for a socket of this instance, until the returned function is called. */
  watch(scope: Scope): () => void;
  /** Has the next tick look at an agency whose zone or plan may have been changed. */
  lookAgain(agencyId: string): void;
}

interface Watched {
  sockets: number;
  /** The agency at the last look, which holds from `seen.now` until `until`. */
  seen: Scope;
  until: number;
  looking: boolean;
}

function holdsUntil({ now, agency, plan }: Scope): number {
  const planTimes = [plan.renewsAt, plan.locksAt].flatMap((instant) => (instant ? Date.parse(instant) : []));
  const ahead = planTimes.filter((time) => time > now.getTime());
  return Math.min(nextHourInZone(now, 0, agency.timeZone).getTime(), ...ahead);
}

/** The agents who cover on one of the two days and not on the other. */
async function changedCovers(scope: Scope, otherDay: string): Promise<string[]> {
  const now = await coversToday(scope).selectAll().execute();
  const then = await coversToday({ ...scope, today: otherDay })
    .selectAll()
    .execute();
  return [...now, ...then]
    .filter(
      ({ agentId }) =>
        now.some((cover) => cover.agentId === agentId) !== then.some((cover) => cover.agentId === agentId),
    )
    .map(({ coverId }) => coverId);
}

/** Each instance watches for its own sockets, so none depends on another's timer. */
export function clockWatch(services: Services, send: (dispatch: Dispatch) => void): ClockWatch {
  const agencies = new Map<string, Watched>();

  async function look(watched: Watched): Promise<void> {
    const { seen } = watched;
    watched.until = Infinity;
    // Reading also turns the month, which makes the scheduled moves and tells their agents.
    const scope = await readAgency(services, seen.agency.id);
    const isNewDay = scope.today !== seen.today;
    const ranOut =
      seen.plan.subscriptionState !== scope.plan.subscriptionState ||
      seen.plan.seatsPaid !== scope.plan.seatsPaid;
    if (isNewDay || (ranOut && scope.now.getTime() >= holdsUntil(seen))) {
      send({
        scopeRooms: (await changedCovers(scope, seen.today)).map(scopeRoomOf),
        listeners: await listenersOf(scope, [
          { topics: isNewDay ? TOPICS : ['agency'], audience: undefined },
        ]),
        exceptRooms: [],
        editedAgencyIds: [],
      });
    }
    watched.seen = scope;
    watched.until = Math.min(watched.until, holdsUntil(scope));
  }

  function tick(): void {
    const now = services.clock().getTime();
    for (const [agencyId, watched] of agencies) {
      if (watched.looking || (now >= watched.seen.now.getTime() && now < watched.until)) continue;
      watched.looking = true;
      const looked = look(watched).catch((error: unknown) => {
        if (error instanceof Refusal && error.code === 'not_found') return void agencies.delete(agencyId);
        watched.until = now + 20 * TICK_MS;
        throw error;
      });
      services.background(looked.finally(() => (watched.looking = false)));
    }
  }

  const timer = setInterval(tick, TICK_MS);
  services.stopping.addEventListener('abort', () => clearInterval(timer));
  return {
    watch(scope) {
      const { id } = scope.agency;
      const watched = agencies.get(id) ?? {
        sockets: 0,
        seen: scope,
        until: holdsUntil(scope),
        looking: false,
      };
      agencies.set(id, watched);
      watched.sockets += 1;
      return () => {
        watched.sockets -= 1;
        if (watched.sockets === 0) agencies.delete(id);
      };
    },
    lookAgain(agencyId) {
      const watched = agencies.get(agencyId);
      if (watched) watched.until = 0;
    },
  };
}
