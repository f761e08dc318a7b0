import { z } from 'zod';
import { ACTIVITY_KINDS, activityDetails, type ActivityKind } from '../agency/activity';
import { membership, role } from '../accounts/api';
import { bonusSummary, statementSummary } from '../bonus/api';
import { totals } from '../roster/api';
import { was } from '../contract/edits';
import type { Endpoints, Refusals } from '../contract/endpoint';
import { count, day, done, id, idParams, instant, month, monthQuery, text } from '../contract/fields';
import { assignmentsApi, handout, person } from './assignments-api';

const typedCode = z.object({ code: text(64).min(1) });

/** `creatorCount` counts active creators; `totals` also holds the diamonds of those who left. */
const group = z.object({
  creatorCount: count,
  atRiskCount: count,
  /** Those of the creators at risk who are dormant. */
  dormantCount: count,
  totals,
});

const teamMember = group.extend({
  id,
  displayName: z.string(),
  email: z.string(),
  emailConfirmed: z.boolean(),
  joinedAt: instant,
});
export type TeamMember = z.infer<typeof teamMember>;

const cover = z.object({ coverId: id, from: day, through: day });
export type Cover = z.infer<typeof cover>;

const agent = teamMember.extend({
  /** For an agent who went during the month and did not come back, this is their statement's. */
  bonus: bonusSummary,
  /** One for each time that they went during the month, oldest first. */
  statements: z.array(statementSummary),
  /** Who covers their creators, now or on days to come. */
  cover: cover.nullable(),
  deputy: z.boolean(),
});
export type Agent = z.infer<typeof agent>;

const formerAgent = agent.extend({
  /** Both are `null` once the person has deleted their account. */
  displayName: z.string().nullable(),
  email: z.string().nullable(),
  /** Someone who `left`, or was allowed back, may join again. */
  status: z.enum(['left', 'removed']),
  /** The creators they had when they went, who still have no agent. */
  releasedIds: z.array(id),
  /** How many of those are active. */
  releasedCount: count,
  /** The day on which they last went, in the agency's zone. */
  endedOn: day.nullable(),
});
export type FormerAgent = z.infer<typeof formerAgent>;

/** A past month lists the agents it had. Those of them who have gone since are under `former`. */
const team = z.object({
  month,
  agents: z.array(agent),
  /** The owner takes no seat and may also manage creators. */
  owner: teamMember,
  unassigned: group,
  former: z.array(formerAgent),
  /** How many creators the portal now puts with another agent. */
  differing: count,
});
export type Team = z.infer<typeof team>;

/** Anyone who is or was in the agency. Name and address are `null` once their account is deleted. */
const member = person.extend({ email: z.string().nullable(), role, active: z.boolean() });
export type Member = z.infer<typeof member>;

const members = z.object({
  members: z.array(member),
  /** The moves that will be made when next month begins. */
  scheduled: z.array(handout),
});
export type Members = z.infer<typeof members>;

export type Person = z.infer<typeof person>;

/** How an agent's month is going. */
const review = z.object({
  agentId: id,
  /** The month's newest finished day, and what the agent's creators had earned by its end. */
  through: day.nullable(),
  diamonds: count.nullable(),
  /** What the same creators had earned by the same day of the month before. */
  lastMonth: z.object({ through: day, diamonds: count, estimated: z.boolean() }).nullable(),
  handled: count,
  notesWritten: count,
  followUpsOverdue: count,
  joins: count,
  quits: count,
});
export type Review = z.infer<typeof review>;

export const ACTIVITY_TOPICS = ['team', 'assignments', 'targets', 'bonus', 'imports'] as const;
export type ActivityTopic = (typeof ACTIVITY_TOPICS)[number];

export const TOPIC_OF: Record<ActivityKind, ActivityTopic> = {
  joined: 'team',
  left: 'team',
  removed: 'team',
  allowed_back: 'team',
  code_changed: 'team',
  cover_set: 'team',
  cover_ended: 'team',
  deputy_named: 'team',
  deputy_ended: 'team',
  assigned: 'assignments',
  move_scheduled: 'assignments',
  move_cancelled: 'assignments',
  move_undone: 'assignments',
  bonus_rule_changed: 'bonus',
  goal_changed: 'targets',
  standing_rule_changed: 'targets',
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
  ...assignmentsApi,
  previewInvite: {
    method: 'POST',
    path: '/invites/preview',
    summary: 'The name of the agency that a code opens',
    body: typedCode,
    reply: z.object({
      agencyName: z.string(),
      membership: membership.optional().describe("The caller's own, if they already belong"),
    }),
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
  listMembers: {
    method: 'GET',
    path: '/members',
    summary: 'Everyone who is or was in the agency, and the scheduled moves, without figures',
    reply: members,
  },
  listReviews: {
    method: 'GET',
    path: '/agents/reviews',
    summary: "Each agent's month against the same day of the last, with their work, joins and quits",
    query: monthQuery,
    reply: z.object({ reviews: z.array(review) }),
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
  setCover: {
    method: 'PUT',
    path: '/agents/:id/cover',
    summary:
      "Let another agent see and work this agent's creators on these days. It replaces an earlier cover",
    params: idParams,
    body: cover.extend({ was }).refine(({ from, through }) => from <= through, {
      path: ['through'],
      error: 'Must not be before `from`',
    }),
    reply: done,
  },
  endCover: {
    method: 'DELETE',
    path: '/agents/:id/cover',
    summary: "End the cover of this agent's creators",
    params: idParams,
    reply: done,
  },
  setDeputy: {
    method: 'PUT',
    path: '/agents/:id/deputy',
    summary: 'Let an agent upload the daily file, or stop them',
    params: idParams,
    body: z.object({ deputy: z.boolean() }),
    reply: done,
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
  demo_account: 403,
} as const satisfies Refusals;
