import { route, type Route } from '../access/route';
import { refuse } from '../refusal';
import { activityPage } from './activity-log';
import { assignCreators, assignmentHistory } from './assignments';
import { allowBack, endMembership } from './departures';
import { invitingAgency, joinByCode, limitCodeGuesses, replaceInviteCode } from './invites';
import { listManagers, matchManagers } from './managers';
import { teamOf } from './team';

const READ = { who: 'owner', plan: 'read' } as const;
const EDIT = { who: 'owner', plan: 'edit' } as const;

export const teamRoutes: Route[] = [
  route('previewInvite', { who: 'user' }, ({ services, session, request, body }) =>
    limitCodeGuesses(services, session.user.id, request.ip, async () => ({
      agencyName: (await invitingAgency(services.database.reader, body.code)).name,
    })),
  ),

  route('joinAgency', { who: 'user' }, ({ services, session, request, body, write }) =>
    limitCodeGuesses(services, session.user.id, request.ip, async () => ({
      membership: await write((writing) => joinByCode(writing, session.user.id, body.code)),
    })),
  ),

  route('regenerateInvite', EDIT, async ({ write }) => ({ inviteCode: await write(replaceInviteCode) })),

  route('listAgents', READ, ({ scope, query }) => teamOf(scope, query.month ?? scope.month)),

  // Shutting someone out must not depend on paying, so this needs only a readable plan.
  route('removeAgent', READ, ({ write, params, query }) =>
    write(async (scope) => {
      const releasedIds = await endMembership(scope, params.id, 'removed');
      if (query.newCode === 'true') await replaceInviteCode(scope);
      return { releasedIds };
    }),
  ),

  route('allowAgentBack', EDIT, async ({ write, params }) => {
    await write((scope) => allowBack(scope, params.id));
    return {};
  }),

  route('leaveAgency', { who: 'member', plan: 'always' }, ({ write }) =>
    write(async (scope) => {
      if (scope.member.role === 'owner')
        refuse('forbidden', 'An owner cannot leave: delete the agency instead');
      await endMembership(scope, scope.member.id, 'left');
      return {};
    }),
  ),

  route('assignCreators', EDIT, async ({ write, body }) => ({
    moved: await write((scope) => assignCreators(scope, [body])),
  })),

  route('assignHandouts', EDIT, async ({ write, body }) => ({
    moved: await write((scope) => assignCreators(scope, body.handouts)),
  })),

  route('listAssignmentChanges', READ, async ({ scope, params }) => ({
    changes: await assignmentHistory(scope, params.id),
  })),

  route('listManagers', READ, async ({ scope }) => ({ managers: await listManagers(scope) })),

  route('matchManagers', EDIT, async ({ write, body }) => ({
    moved: await write((scope) => matchManagers(scope, body.matches)),
  })),

  route('listActivity', READ, ({ scope, query }) => activityPage(scope, query)),
];
