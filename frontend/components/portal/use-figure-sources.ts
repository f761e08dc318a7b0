import { useEffect, useRef } from 'react';
import type { FigureSources } from '@agency/core/portal/api';
import { useCall, type Query } from '@/hooks/use-call';
import { refetchCalls } from '@/store/cache';

const WHILE_SYNCING_MS = 1500;

/** The portal's state, followed closely during a pull. When one ends, everything on show is read again. */
export function useFigureSources(): Query<FigureSources> {
  const sources = useCall('getFigureSources');
  const { status, problem, paused } = sources.data ?? {};
  const pulling = status === 'syncing' && !problem && !paused;
  useCall('getFigureSources', undefined, { skip: !pulling, every: WHILE_SYNCING_MS });

  const previous = useRef(status);
  useEffect(() => {
    const arrived = status === 'ok' && previous.current !== undefined && previous.current !== 'ok';
    previous.current = status;
    if (arrived) void refetchCalls();
  }, [status]);
  return sources;
}
