import { MEMBER_EDITS, MEMBER_READS } from '../access/door';
import { route, type Route } from '../access/route';
import { readPage } from './messages';
import { listThreads } from './thread-list';
import { setMessengerLink } from './threads';

export const chatRoutes: Route[] = [
  route('listThreads', MEMBER_READS, async ({ scope }) => ({ threads: await listThreads(scope) })),

  route('listMessages', MEMBER_READS, ({ scope, params, query }) => readPage(scope, params.id, query.before)),

  route('setMessengerLink', MEMBER_EDITS, async ({ write, params, body }) => {
    await write((scope) => setMessengerLink(scope, params.id, body.link));
    return body;
  }),
];
