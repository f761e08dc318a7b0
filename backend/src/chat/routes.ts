import { route, type Route } from '../access/route';
import { readPage } from './messages';
import { listThreads } from './thread-list';
import { setMessengerLink } from './threads';

const READ = { who: 'member', plan: 'read' } as const;

export const chatRoutes: Route[] = [
  route('listThreads', READ, async ({ scope }) => ({ threads: await listThreads(scope) })),

  route('listMessages', READ, ({ scope, params, query }) => readPage(scope, params.id, query.before)),

  route('setMessengerLink', { who: 'member', plan: 'edit' }, async ({ write, params, body }) => {
    await write((scope) => setMessengerLink(scope, params.id, body.link));
    return body;
  }),
];
