import { createElement, useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { QueryState } from '@/components/ui';
import type { Failure } from '@/services/failure';
import { store } from '@/store';
import type { allRoutes } from './all-routes';

const IDLE_MS = 500;
const UNREACHABLE: Failure = { code: 'offline', status: 0, details: {} };

let routes: typeof allRoutes | undefined;

async function fetchLaterScreens(): Promise<typeof routes> {
  routes ??= (await import('./all-routes').catch(() => undefined))?.allRoutes;
  return routes;
}

/** Once someone is signed in and their first screen has what it needs, so that the others open at once, and offline too. */
export function fetchLaterScreensWhenIdle(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const stop = store.subscribe(() => {
    clearTimeout(timer);
    const { session, server } = store.getState();
    if (!session.account || Object.values(server.queries).some((read) => read?.status === 'pending')) return;
    timer = setTimeout(async () => (await fetchLaterScreens()) && stop(), IDLE_MS);
  });
  return stop;
}

/** Stands for the screen of a route file that the first download leaves out. */
export function laterScreen(file: string): ComponentType {
  return function LaterScreen(): ReactElement {
    const [{ loaded, failed }, setState] = useState({ loaded: routes, failed: false });
    useEffect(() => {
      if (!loaded) void fetchLaterScreens().then((all) => setState({ loaded: all, failed: !all }));
    }, [loaded]);
    if (loaded) return createElement(loaded(file).default);
    // Reloading also mends a page whose server has since been upgraded.
    return (
      <QueryState
        query={{ error: failed ? UNREACHABLE : undefined, fetching: false, refetch: () => location.reload() }}
      />
    );
  };
}
