import { api } from '@agency/core/api';
import type { Scope } from '../access/scope';
import type { Services } from '../access/services';
import { refuse } from '../refusal';
import { creatorOrigins } from '../sample/sample-creators';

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

export function requirePortal(services: Services): PortalAddress {
  return (
    portalAddress(services) ?? refuse('portal_not_configured', 'This server has no portal to connect to')
  );
}

/** Whether a pull would put the stand-in's invented creators among real ones. */
export async function wouldMixFigures(portal: PortalAddress, scope: Scope): Promise<boolean> {
  return portal.kind === 'stand_in' && (await creatorOrigins(scope)).real > 0;
}

export async function requireConnectable(services: Services, scope: Scope): Promise<PortalAddress> {
  const portal = requirePortal(services);
  if (!(await wouldMixFigures(portal, scope))) return portal;
  refuse(
    'real_figures',
    'This agency has real figures, and the test portal would add invented creators to them',
  );
}

export function redirectUri({ serverUrl }: Services): string {
  return `${serverUrl}/api${api.returnFromPortal.path}`;
}
