import { OWNER_EDITS, OWNER_READS } from '../access/door';
import { route, type Route } from '../access/route';
import { refuse } from '../refusal';
import { activityPage } from './activity-log';
import { assignCreators, assignmentHistory } from './assignments';
import { allowBack, endMembership } from './departures';
import { invitingAgency, joinByCode, limitCodeGuesses, replaceInviteCode } from './invites';
import { listManagers, matchManagers } from './managers';
import { teamOf } from './team';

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

  route('regenerateInvite', OWNER_EDITS, async ({ write }) => ({
    inviteCode: await write(replaceInviteCode),
  })),

  route('listAgents', OWNER_READS, ({ scope, query }) => teamOf(scope, query.month ?? scope.month)),

  // Shutting someone out must not depend on paying, so this needs only a readable plan.
  route('removeAgent', OWNER_READS, ({ write, params, query }) =>
    write(async (scope) => {
      const releasedIds = await endMembership(scope, params.id, 'removed');
      if (query.newCode === 'true') await replaceInviteCode(scope);
      return { releasedIds };
    }),
  ),

  route('allowAgentBack', OWNER_EDITS, async ({ write, params }) => {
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

  route('assignCreators', OWNER_EDITS, async ({ write, body }) => ({
    moved: await write((scope) => assignCreators(scope, [body])),
  })),

  route('assignHandouts', OWNER_EDITS, async ({ write, body }) => ({
    moved: await write((scope) => assignCreators(scope, body.handouts)),
  })),

  route('listAssignmentChanges', OWNER_READS, async ({ scope, params }) => ({
    changes: await assignmentHistory(scope, params.id),
  })),

  route('listManagers', OWNER_READS, async ({ scope }) => ({ managers: await listManagers(scope) })),

  route('matchManagers', OWNER_EDITS, async ({ write, body }) => ({
    moved: await write((scope) => matchManagers(scope, body.matches)),
  })),

  route('listActivity', OWNER_READS, ({ scope, query }) => activityPage(scope, query)),
];
