import { AUTHORIZATION_MINUTES, PORTAL_RETURN_ROUTE } from '@agency/core/portal/api';
import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';
import { useEffect, useRef, useState } from 'react';
import { callApi } from '@/services/api';
import type { Failure } from '@/services/failure';
import { refetchCalls } from '@/store/cache';
import { finishConnection } from './finish-connection';

/** Leaves at least half of a consent page's life for signing in to the portal. */
const FRESH_MS = (AUTHORIZATION_MINUTES / 2) * 60_000;

interface PortalConnection {
  connect(): Promise<void>;
  connecting: boolean;
  failure: Failure | 'blocked' | null;
}

async function consentPage(): Promise<string | Failure> {
  const body = { returnUrl: Linking.createURL(PORTAL_RETURN_ROUTE) };
  const outcome = await callApi('beginPortalConnection', { body }, { refetch: false });
  return outcome.ok ? outcome.data.url : outcome.error;
}

async function authorize(url: string): Promise<PortalConnection['failure']> {
  const result = await WebBrowser.openAuthSessionAsync(url, Linking.createURL(PORTAL_RETURN_ROUTE)).catch(
    () => null,
  );
  if (!result) return 'blocked';
  return result.type === 'success' ? finishConnection(Linking.parse(result.url).queryParams ?? {}) : null;
}

/** Browsers only open a window straight after a tap, so while `offered` a consent page is kept at hand. */
export function usePortalConnection(offered: boolean): PortalConnection {
  const atHand = useRef<{ url: string; at: number } | null>(null);
  const [connecting, setConnecting] = useState(false);
  const [failure, setFailure] = useState<PortalConnection['failure']>(null);

  useEffect(() => {
    if (!offered || connecting) return;
    const prepare = async (): Promise<void> => {
      const url = await consentPage();
      atHand.current = typeof url === 'string' ? { url, at: Date.now() } : null;
    };
    void prepare();
    const timer = setInterval(prepare, FRESH_MS);
    return () => clearInterval(timer);
  }, [offered, connecting]);

  async function connect(): Promise<void> {
    const prepared = atHand.current;
    atHand.current = null;
    setConnecting(true);
    setFailure(null);
    const page = prepared && Date.now() - prepared.at < FRESH_MS ? prepared.url : await consentPage();
    setFailure(typeof page === 'string' ? await authorize(page) : page);
    setConnecting(false);
    // Even after a closed window: the return screen may have finished the connection itself.
    refetchCalls('getAgency', 'getFigureSources');
  }

  return { connect, connecting, failure };
}
