import { addMonths } from '@agency/core/calendar/dates';
import { OWNER_EDITS, OWNER_READS } from '../access/door';
import { route, type Route } from '../access/route';
import { listMembers } from '../agencies/members';
import { refuse } from '../refusal';
import { activityPage } from './activity-log';
import { assignCreators, cancelScheduledMoves, undoAssignments } from './assignments';
import { endCover, setCover } from './cover';
import { allowBack, endMembership } from './departures';
import { setDeputy } from './deputy';
import { declineDifferences, listDifferences } from './differences';
import { joinByCode, limitCodeGuesses, previewInvite, replaceInviteCode } from './invites';
import { listPortalNames, matchPortalNames } from './managers';
import { assignmentHistory } from './moves';
import { reviewsOf } from './reviews';
import { scheduledFor } from './scheduled-moves';
import { teamOf } from './team';

export const teamRoutes: Route[] = [
  route('previewInvite', { who: 'user' }, ({ services, session, request, body }) =>
    limitCodeGuesses(services, session.user.id, request.ip, () =>
      previewInvite(services.database.reader, session.user.id, body.code),
    ),
  ),

  route('joinAgency', { who: 'user' }, ({ services, session, request, body, write }) =>
    limitCodeGuesses(services, session.user.id, request.ip, async () => ({
      membership: await write((writing) => joinByCode(writing, session.user, body.code)),
    })),
  ),

  route('regenerateInvite', OWNER_EDITS, async ({ write }) => ({
    inviteCode: await write(replaceInviteCode),
  })),

  route('listAgents', OWNER_READS, ({ scope, query }) => teamOf(scope, query.month ?? scope.month)),

  route('listMembers', OWNER_READS, async ({ scope }) => ({
    members: (await listMembers(scope)).map(({ id, displayName, email, role, status }) => ({
      id,
      displayName,
      email,
      role,
      active: status === 'active',
    })),
    scheduled: await scheduledFor(scope, addMonths(scope.month, 1)),
  })),

  route('listReviews', OWNER_READS, async ({ scope, query }) => ({
    reviews: await reviewsOf(scope, query.month ?? scope.month),
  })),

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

  route('setCover', OWNER_EDITS, async ({ write, params, body }) => {
    await write((scope) => setCover(scope, params.id, body));
    return {};
  }),

  route('endCover', OWNER_EDITS, async ({ write, params }) => {
    await write((scope) => endCover(scope, params.id));
    return {};
  }),

  route('setDeputy', OWNER_EDITS, async ({ write, params, body }) => {
    await write((scope) => setDeputy(scope, params.id, body.deputy));
    return {};
  }),

  route('assignCreators', OWNER_EDITS, ({ write, body }) =>
    write((scope) => assignCreators(scope, [body], body.fromMonth)),
  ),

  route('assignHandouts', OWNER_EDITS, ({ write, body }) =>
    write((scope) => assignCreators(scope, body.handouts, body.fromMonth)),
  ),

  route('undoAssignments', OWNER_EDITS, async ({ write, body }) => ({
    moved: await write((scope) => undoAssignments(scope, body.batchId)),
  })),

  route('cancelScheduledMoves', OWNER_EDITS, async ({ write, body }) => {
    await write((scope) => cancelScheduledMoves(scope, body.creatorIds));
    return {};
  }),

  route('listAssignmentChanges', OWNER_READS, async ({ scope, params }) => ({
    changes: await assignmentHistory(scope, params.id),
  })),

  route('listManagers', OWNER_READS, ({ scope }) => listPortalNames(scope)),

  route('matchManagers', OWNER_EDITS, async ({ write, body }) => ({
    moved: await write((scope) => matchPortalNames(scope, body.matches, body.groups)),
  })),

  route('listDifferences', OWNER_READS, async ({ scope }) => ({ differences: await listDifferences(scope) })),

  route('declineDifferences', OWNER_EDITS, async ({ write, body }) => {
    await write((scope) => declineDifferences(scope, body.handouts));
    return {};
  }),

  route('listActivity', OWNER_READS, ({ scope, query }) => activityPage(scope, query)),
];
