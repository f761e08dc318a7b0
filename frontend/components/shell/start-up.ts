import { listenToChat } from '@/components/chat/live-chat';
import { getToday } from '@/components/today/endpoints';
import { restoreLanguage } from '@/services/i18n';
import { onSocket } from '@/services/socket';
import { restoreSession } from '@/store/account';
import { getAgency } from '@/store/agency';
import { prefetch } from '@/store/endpoints';
import { keepLive } from '@/store/live';

interface Running {
  /** Settles once the language and the session are known. If either cannot be, it is English or signed out. */
  restored: Promise<unknown>;
  stop: () => void;
}

let running: Running | undefined;

/** Both travel while the app is first drawn. Left to their screens, they would go later, and one after the other. */
function readAhead(): void {
  void prefetch(getAgency);
  void prefetch(getToday);
}

/**
 * Starts what needs no screen: the session, the socket and the first reads. A second call joins the first.
 * The socket may open before anything is drawn, so whatever must hear of that listens here.
 */
export function startUp(): Running {
  if (running) return running;
  const stops = [keepLive(), listenToChat(), onSocket('connect', readAhead)];
  running = {
    restored: Promise.allSettled([restoreSession(), restoreLanguage()]),
    stop() {
      running = undefined;
      stops.forEach((stop) => stop());
    },
  };
  return running;
}
