import { MEMBER_EDITS, MEMBER_READS } from '../access/door';
import { route, type Route } from '../access/route';
import { refuse } from '../refusal';
import { readPage } from './messages';
import { editMessengerLink, linkFor, readMessengerRows, setMessengerLinks } from './messengers';
import { listThreads } from './thread-list';

export const chatRoutes: Route[] = [
  route('listThreads', MEMBER_READS, async ({ scope }) => ({ threads: await listThreads(scope) })),

  route('listMessages', MEMBER_READS, ({ scope, params, query }) => readPage(scope, params.id, query.before)),

  route('setMessengerLink', MEMBER_EDITS, async ({ scope, write, params, body }) => {
    const link = body.link === null ? null : linkFor(scope, body.link, body.via);
    if (link === null && body.link !== null) {
      refuse('invalid_request', 'Expected a phone number, or an https, tel, sms, mailto or messenger link');
    }
    await write((writing) => editMessengerLink(writing, params.id, { link, was: body.was }));
    return { link };
  }),

  route('pasteMessengers', MEMBER_EDITS, async ({ scope, write, body }) => {
    const { links, problems } = await readMessengerRows(scope, body.text, body.via);
    await write((writing) => setMessengerLinks(writing, links));
    return { saved: links.size, problems };
  }),
];
