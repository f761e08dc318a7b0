import { daysBetween, utcDay, type Day } from '@agency/core/calendar/dates';
import { feedPage, figuresOfPage } from '@agency/core/portal/feed';
import type { SourceFigures } from '@agency/core/imports/source-figures';
import { LIMITS } from '@agency/core/contract/limits';
import type { Services } from '../access/services';
import type { PortalAddress } from './address';
import { PortalFailure, unavailable } from './failure';

/** Pages are asked to hold about this many daily rows, so that reading one is a short turn of the loop. */
const ROWS_PER_PAGE = 3000;
const MOST_PAGES = 2000;

export interface Access {
  token(): Promise<string>;
  /** After the portal has turned the token down. */
  renewedToken(): Promise<string>;
}

async function boundedText(response: Response): Promise<string> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of response.body ?? []) {
    size += chunk.length;
    if (size > LIMITS.uploadBytes) throw new PortalFailure('bad_feed', 'A page is too large');
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
}

/** `null` when the token is turned down. */
async function fetchPage(
  { config, stopping, clock }: Services,
  url: URL,
  token: string,
): Promise<string | null> {
  const ended = new AbortController();
  const end = (): void => ended.abort();
  const timer = setTimeout(end, config.portal.PORTAL_TIMEOUT_SECONDS * 1000);
  stopping.addEventListener('abort', end);
  try {
    stopping.throwIfAborted();
    const headers = { authorization: `Bearer ${token}`, accept: 'application/json' };
    const response = await fetch(url, { headers, redirect: 'manual', signal: ended.signal });
    if (response.status === 401) return null;
    if (response.status !== 200) throw unavailable(response, clock());
    return await boundedText(response);
  } catch (error) {
    if (error instanceof PortalFailure) throw error;
    throw new PortalFailure(
      'unreachable',
      ended.signal.aborted ? 'The feed took too long' : 'The connection failed',
    );
  } finally {
    clearTimeout(timer);
    stopping.removeEventListener('abort', end);
    // Frees the connection of a reply that was not read.
    end();
  }
}

function readPage(text: string, from: Day, now: Date): { report: SourceFigures; next: string | null } {
  try {
    const page = feedPage.parse(JSON.parse(text));
    return { report: figuresOfPage(page, from, now.getTime()), next: page.next };
  } catch (error) {
    throw new PortalFailure('bad_feed', (error as Error).message.slice(0, 500));
  }
}

/** Every page from `from` to the portal's current day, or a `PortalFailure`: never a part. */
export async function pullFeed(
  services: Services,
  portal: PortalAddress,
  access: Access,
  from: Day,
): Promise<SourceFigures[]> {
  const days = daysBetween(from, utcDay(services.clock().getTime())) + 1;
  const url = new URL(portal.feedUrl);
  url.searchParams.set('from', from);
  url.searchParams.set('limit', String(Math.min(500, Math.ceil(ROWS_PER_PAGE / days))));
  const reports: SourceFigures[] = [];
  const cursors = new Set<string>();
  let listed = 0;

  for (;;) {
    const text =
      (await fetchPage(services, url, await access.token())) ??
      (await fetchPage(services, url, await access.renewedToken()));
    if (text === null) throw new PortalFailure('expired', 'The feed turned a fresh token down');
    const { report, next } = readPage(text, from, services.clock());
    listed += report.listings.length;
    if (listed > LIMITS.creators)
      throw new PortalFailure('too_many_creators', 'The feed lists too many creators');
    if (report.listings.length > 0) reports.push(report);
    if (next === null) return reports;
    if (cursors.has(next) || cursors.size === MOST_PAGES)
      throw new PortalFailure('bad_feed', 'The pages never end');
    cursors.add(next);
    url.searchParams.set('cursor', next);
  }
}
