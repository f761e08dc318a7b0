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
/** Leavers included, which do not count towards an agency's limit. */
const MOST_LISTED = 3 * LIMITS.creators;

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

/** RFC 6750 puts the code in a header, and many servers put it in the body. */
async function lacksScope(response: Response): Promise<boolean> {
  if (response.status !== 403) return false;
  return `${response.headers.get('www-authenticate')} ${await boundedText(response)}`.includes(
    'insufficient_scope',
  );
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
    if (await lacksScope(response))
      throw new PortalFailure('insufficient_scope', 'The grant does not cover the feed');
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

function readPage(text: string, from: Day, now: Date): { figures: SourceFigures; next: string | null } {
  try {
    const page = feedPage.parse(JSON.parse(text));
    return { figures: figuresOfPage(page, from, now.getTime()), next: page.next };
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
  const pages: SourceFigures[] = [];
  const cursors = new Set<string>();
  let listed = 0;
  let active = 0;

  for (;;) {
    const text =
      (await fetchPage(services, url, await access.token())) ??
      (await fetchPage(services, url, await access.renewedToken()));
    if (text === null) throw new PortalFailure('expired', 'The feed turned a fresh token down');
    const { figures, next } = readPage(text, from, services.clock());
    listed += figures.listings.length;
    active += figures.listings.filter(({ left }) => !left).length;
    if (active > LIMITS.creators || listed > MOST_LISTED)
      throw new PortalFailure('too_many_creators', 'The feed lists too many creators');
    if (figures.listings.length > 0) pages.push(figures);
    if (next === null) return pages;
    if (cursors.has(next) || cursors.size === MOST_PAGES)
      throw new PortalFailure('bad_feed', 'The pages never end');
    cursors.add(next);
    url.searchParams.set('cursor', next);
  }
}
