import { api } from '@agency/core/api';
import type { Services } from '../access/services';

export const STAND_IN_PATH = '/stand-in-portal';

export interface PortalAddress {
  kind: 'stand_in' | 'configured';
  authorizeUrl: string;
  tokenUrl: string;
  feedUrl: string;
  clientId: string;
}

/** The operator's portal; failing that, local mode's stand-in. */
export function portalAddress({ config, serverUrl }: Services): PortalAddress | null {
  const {
    PORTAL_AUTHORIZE_URL: authorizeUrl,
    PORTAL_TOKEN_URL: tokenUrl,
    PORTAL_FEED_URL: feedUrl,
    PORTAL_CLIENT_ID: clientId,
  } = config.portal;
  if (authorizeUrl && tokenUrl && feedUrl && clientId) {
    return { kind: 'configured', authorizeUrl, tokenUrl, feedUrl, clientId };
  }
  if (config.mode !== 'local') return null;
  const base = serverUrl + STAND_IN_PATH;
  return {
    kind: 'stand_in',
    authorizeUrl: `${base}/authorize`,
    tokenUrl: `${base}/token`,
    feedUrl: `${base}/feed`,
    clientId: 'local',
  };
}

export function redirectUri({ serverUrl }: Services): string {
  return `${serverUrl}/api${api.returnFromPortal.path}`;
}
