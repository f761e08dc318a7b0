import type { Day } from '@agency/core/calendar/dates';
import { useSyncExternalStore } from 'react';
import { store } from '@/store';
import { serverTime } from '@/store/session';
import { useAgency } from './use-agency';
import { useOnline } from './use-session';

const MINUTE_MS = 60_000;

function everyMinute(tick: () => void): () => void {
  const timer = setInterval(tick, MINUTE_MS);
  return () => clearInterval(timer);
}

function dayIn(timeZone: string): Day {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  const [month, day, year] = format.format(serverTime(store.getState())).split('/');
  return `${year}-${month}-${day}`;
}

/** Today in the agency's zone. The server says which day that is; while it cannot, the device's clock counts on. */
export function useToday(): Day {
  const { today, timeZone } = useAgency().agency;
  const online = useOnline();
  const counted = useSyncExternalStore(everyMinute, () => (online ? today : dayIn(timeZone)));
  return counted > today ? counted : today;
}
