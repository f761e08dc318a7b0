import type { PastedMessengers } from '@agency/core/chat/api';
import { linkToNumber, messengerLinkOf, type PhoneMessenger } from '@agency/core/chat/messenger';
import type { Edits } from '@agency/core/contract/edits';
import { LIMITS } from '@agency/core/contract/limits';
import { plainText } from '@agency/core/text/typed-text';
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { requireCreator, requireCreators, visibleCreators } from '../access/creators';
import type { Scope, WriteScope } from '../access/scope';
import { inBatches } from '../db/batches';
import { acceptedEdits } from '../edits';
import { pushChange } from '../live/push';
import { refuse } from '../refusal';

const MOST_CELLS = 20;
const NUMBER_LINK = /^(tel:|sms:)(.*)$/i;

/** A number with no country code is one of the agency's country, unless a spreadsheet has dropped its plus. */
function internationalNumber({ agency: { country } }: Scope, typed: string): string | null {
  const options = { defaultCountry: isSupportedCountry(country) ? country : undefined, extract: false };
  const digits = plainText(typed).trim();
  const [asTyped, withPlus] = [digits, `+${digits}`].map((text) => parsePhoneNumberFromString(text, options));
  if (!asTyped?.isValid() && withPlus?.isValid()) return withPlus.number;
  return asTyped?.isPossible() ? asTyped.number : null;
}

/** A row as a spreadsheet gives it, or typed as a handle and then the rest. */
function cellsOf(row: string): string[] {
  const separator = ['\t', ';', ','].find((mark) => row.includes(mark));
  const cells = separator ? row.split(separator, MOST_CELLS) : row.split(/[\s:]+(.*)/s, 2);
  return cells.map((cell) => cell.replace(/["']/g, '').trim());
}

/** The link to store for a phone number or a link as someone typed it, or null if it is neither. */
export function linkFor(scope: Scope, typed: string, via: PhoneMessenger): string | null {
  const [, scheme, digits = typed] = NUMBER_LINK.exec(typed.trim()) ?? [];
  const number = internationalNumber(scope, digits);
  if (!number) return messengerLinkOf(typed);
  return scheme ? scheme.toLowerCase() + number : linkToNumber(number, via);
}

/** Rows that each hold a handle and one number or link. Gives links by creator id, and the rows that cannot be used. */
export async function readMessengerRows(
  scope: Scope,
  text: string,
  via: PhoneMessenger,
): Promise<{ links: Map<string, string>; problems: PastedMessengers['problems'] }> {
  const rows = plainText(text)
    .split(/\r\n?|\n/)
    .map((row, index) => ({ line: index + 1, row: row.trim() }))
    .filter(({ row }) => row !== '');
  if (rows.length > LIMITS.creators)
    refuse('invalid_request', `Paste at most ${LIMITS.creators} rows at once`);
  // A leaver's handle may have passed to an active creator, who comes last and so wins.
  const creators = await visibleCreators(scope).select(['id', 'handle']).orderBy('status', 'desc').execute();
  const ids = new Map(creators.map(({ id, handle }) => [handle.toLowerCase(), id]));

  const links = new Map<string, string>();
  const problems: PastedMessengers['problems'] = [];
  await inBatches(rows, async (batch) => {
    for (const { line, row } of batch) {
      const cells = cellsOf(row);
      const id = cells
        .map((cell) => cell && ids.get(cell.replace(/^@(?=.)/, '').toLowerCase()))
        .find(Boolean);
      const found = id ? cells.flatMap((cell) => linkFor(scope, cell, via) ?? []) : [];
      const link = found.length === 1 && found[0];
      if (id && link) links.set(id, link);
      else problems.push({ line, problem: id ? 'bad_number' : 'unknown_handle' });
    }
  });
  return { links, problems };
}

/** By creator id. Null clears a link. */
export async function setMessengerLinks(
  scope: WriteScope,
  links: ReadonlyMap<string, string | null>,
): Promise<void> {
  const creatorIds = [...links.keys()];
  if (creatorIds.length === 0) return;
  await requireCreators(scope, creatorIds);
  await inBatches([...links], (batch) =>
    scope.db
      .insertInto('threads')
      .values(
        batch.map(([id, messengerLink]) => ({
          id,
          agencyId: scope.agency.id,
          creatorId: id,
          newest: 0,
          messengerLink,
        })),
      )
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet(({ ref }) => ({ messengerLink: ref('excluded.messengerLink') })),
      )
      .execute(),
  );
  pushChange(scope, ['threads', 'today'], { creatorIds });
}

export async function editMessengerLink(
  scope: WriteScope,
  creatorId: string,
  edits: Edits<{ link: string | null }>,
): Promise<void> {
  await requireCreator(scope, creatorId);
  const stored = await scope.db
    .selectFrom('threads')
    .select('messengerLink as link')
    .where('id', '=', creatorId)
    .executeTakeFirst();
  const { link = null } = acceptedEdits(edits, stored ?? {});
  await setMessengerLinks(scope, new Map([[creatorId, link]]));
}
