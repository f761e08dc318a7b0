import { z } from 'zod';
import { ACTIVITY_KINDS, activityDetails, type ActivityKind } from '../agency/activity';
import { LIMITS } from '../contract/limits';
import { membership } from '../accounts/api';
import { bonusSummary } from '../bonus/api';
import { totals } from '../roster/api';
import type { Endpoints, Refusals } from '../contract/endpoint';
import { count, done, id, idParams, instant, month, monthQuery, text } from '../contract/fields';

const typedCode = z.object({ code: text(64).min(1) });
const creatorIds = z.array(id).max(LIMITS.creators);
const handout = z.object({ creatorIds, agentId: id.nullable() });
const moved = z.object({ moved: count });

/** `creatorCount` counts active creators; `totals` also holds the diamonds of those who left. */
const group = z.object({ creatorCount: count, atRiskCount: count, totals });

const teamMember = group.extend({
  id,
  displayName: z.string(),
  email: z.string(),
  emailConfirmed: z.boolean(),
  joinedAt: instant,
});
export type TeamMember = z.infer<typeof teamMember>;

const agent = teamMember.extend({ bonus: bonusSummary });
export type Agent = z.infer<typeof agent>;

const formerAgent = agent.extend({
  /** Both are `null` once the person has deleted their account. */
  displayName: z.string().nullable(),
  email: z.string().nullable(),
  /** Someone who `left`, or was allowed back, may join again. */
  status: z.enum(['left', 'removed']),
  /** The creators they had when they went, who still have no agent. */
  releasedIds: z.array(id),
});
export type FormerAgent = z.infer<typeof formerAgent>;

export const team = z.object({
  month,
  agents: z.array(agent),
  /** The owner takes no seat and may also manage creators. */
  owner: teamMember,
  unassigned: group,
  former: z.array(formerAgent),
});
export type Team = z.infer<typeof team>;

const ASSIGNMENT_CAUSES = ['owner', 'manager_match', 'removed', 'left'] as const;
export type AssignmentCause = (typeof ASSIGNMENT_CAUSES)[number];

/** Someone named in a history. The name is `null` once their account is deleted. */
const person = z.object({ id, displayName: z.string().nullable() });
export type Person = z.infer<typeof person>;

const assignmentChange = z.object({
  at: instant,
  from: person.nullable(),
  to: person.nullable(),
  cause: z.enum(ASSIGNMENT_CAUSES),
});
export type AssignmentChange = z.infer<typeof assignmentChange>;

const manager = z.object({
  /** As the export's manager column spells it. */
  name: z.string(),
  creatorCount: count,
  /** Active creators who have never been assigned. Confirming a match assigns these. */
  waitingIds: z.array(id),
  agentId: id.nullable(),
  suggestedAgentId: id.nullable(),
});
export type Manager = z.infer<typeof manager>;

export const ACTIVITY_TOPICS = ['team', 'assignments', 'targets', 'imports'] as const;
export type ActivityTopic = (typeof ACTIVITY_TOPICS)[number];

export const TOPIC_OF: Record<ActivityKind, ActivityTopic> = {
  joined: 'team',
  left: 'team',
  removed: 'team',
  allowed_back: 'team',
  code_changed: 'team',
  assigned: 'assignments',
  targets_changed: 'targets',
  targets_undone: 'targets',
  imported: 'imports',
  import_undone: 'imports',
};

const activityEntry = z.object({
  id: count,
  at: instant,
  kind: z.enum(ACTIVITY_KINDS),
  /** `null` for the server or an upload key. */
  actor: person.nullable(),
  details: activityDetails,
  /** Who `details.memberId` and `details.creatorId` are now. */
  member: person.nullable(),
  handle: z.string().nullable(),
});
export type ActivityEntry = z.infer<typeof activityEntry>;

export const teamApi = {
  previewInvite: {
    method: 'POST',
    path: '/invites/preview',
    summary: 'The name of the agency that a code opens',
    body: typedCode,
    reply: z.object({ agencyName: z.string() }),
  },
  joinAgency: {
    method: 'POST',
    path: '/invites/join',
    summary: 'Join an agency as an agent. Joining twice is harmless',
    body: typedCode,
    reply: z.object({ membership }),
  },
  regenerateInvite: {
    method: 'POST',
    path: '/invites/regenerate',
    summary: 'Replace the invite code. The old one stops working',
    reply: z.object({ inviteCode: z.string() }),
  },
  listAgents: {
    method: 'GET',
    path: '/agents',
    summary: "The team, with each agent's totals and projected bonus",
    query: monthQuery,
    reply: team,
  },
  removeAgent: {
    method: 'DELETE',
    path: '/agents/:id',
    summary: 'Remove an agent and unassign their creators. `newCode=true` also replaces the invite code',
    params: idParams,
    query: z.object({ newCode: z.enum(['true', 'false']).optional() }),
    reply: z.object({ releasedIds: z.array(id) }),
  },
  allowAgentBack: {
    method: 'POST',
    path: '/agents/:id/allow',
    summary: 'Let a removed agent join again with the current code',
    params: idParams,
    reply: done,
  },
  leaveAgency: {
    method: 'POST',
    path: '/agency/leave',
    summary: "End the caller's membership as an agent and unassign their creators",
    reply: done,
  },
  assignCreators: {
    method: 'PUT',
    path: '/assignments',
    summary: 'Give creators to an agent, or unassign them with null. All or nothing',
    body: handout,
    reply: moved,
  },
  assignHandouts: {
    method: 'PUT',
    path: '/assignments/handouts',
    summary: 'Give creators to several agents at once. All or nothing',
    body: z.object({
      handouts: z
        .array(handout)
        .max(100)
        .refine((handouts) => {
          const all = handouts.flatMap((each) => each.creatorIds);
          return all.length <= LIMITS.creators && new Set(all).size === all.length;
        }, `Name each creator once, and at most ${LIMITS.creators} in all`),
    }),
    reply: moved,
  },
  listAssignmentChanges: {
    method: 'GET',
    path: '/creators/:id/assignments',
    summary: "A creator's assignment history, newest first",
    params: idParams,
    reply: z.object({ changes: z.array(assignmentChange) }),
  },
  listManagers: {
    method: 'GET',
    path: '/managers',
    summary: "The names in the export's manager column, with their matches and suggestions",
    reply: z.object({ managers: z.array(manager) }),
  },
  matchManagers: {
    method: 'PUT',
    path: '/managers',
    summary: 'Confirm or clear manager-to-agent matches, and assign their never-assigned creators',
    body: z.object({
      matches: z.array(z.object({ name: text(1000).min(1), agentId: id.nullable() })).max(LIMITS.creators),
    }),
    reply: moved,
  },
  listActivity: {
    method: 'GET',
    path: '/activity',
    summary:
      "A page of the agency's activity log, newest first. Pass `next` as `before` for the following one",
    query: z.object({
      topic: z.enum(ACTIVITY_TOPICS).optional(),
      before: z.coerce.number<number>().int().positive().optional(),
    }),
    reply: z.object({ entries: z.array(activityEntry), next: count.nullable() }),
  },
} as const satisfies Endpoints;

export const teamRefusals = {
  invalid_code: 404,
  agency_full: 409,
  removed: 403,
} as const satisfies Refusals;
