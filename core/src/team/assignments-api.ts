import { z } from 'zod';
import type { Endpoints } from '../contract/endpoint';
import { count, done, id, idParams, instant, month, text } from '../contract/fields';
import { LIMITS } from '../contract/limits';

const creatorIds = z.array(id).max(LIMITS.creators);
export const handout = z.object({ creatorIds, agentId: id.nullable() });

const handouts = z
  .array(handout)
  .max(100)
  .refine((list) => {
    const all = list.flatMap((each) => each.creatorIds);
    return all.length <= LIMITS.creators && new Set(all).size === all.length;
  }, `Name each creator once, and at most ${LIMITS.creators} in all`);

const fromMonth = month
  .optional()
  .describe('Next month schedules the move for its first day. The default is now');

const moved = z.object({ moved: count });
const undoable = moved.extend({ batchId: id });

const ASSIGNMENT_CAUSES = ['owner', 'scheduled', 'manager_match', 'removed', 'left'] as const;
export type AssignmentCause = (typeof ASSIGNMENT_CAUSES)[number];

/** Someone named in a history. The name is `null` once their account is deleted. */
export const person = z.object({ id, displayName: z.string().nullable() });

const assignmentChange = z.object({
  at: instant,
  from: person.nullable(),
  to: person.nullable(),
  cause: z.enum(ASSIGNMENT_CAUSES),
});
export type AssignmentChange = z.infer<typeof assignmentChange>;

/** A manager or a group in the portal's export, and the agent whom the owner has matched to it. */
const portalName = z.object({
  /** As the export spells it. */
  name: z.string(),
  creatorCount: count,
  /** Active creators who have never been assigned. Confirming a match assigns these. */
  waitingIds: z.array(id),
  /** The same for creators who have left. */
  waitingLeaverIds: z.array(id),
  agentId: id.nullable(),
  suggestedAgentId: id.nullable(),
});
export type PortalName = z.infer<typeof portalName>;

const portalNames = z.object({
  managers: z.array(portalName.extend({ groups: z.array(z.string()) })),
  groups: z.array(portalName),
});
export type PortalNames = z.infer<typeof portalNames>;

const matches = z.array(z.object({ name: text(1000).min(1), agentId: id.nullable() })).max(LIMITS.creators);

/** A creator whose manager or group in the portal is matched to another agent than their own. */
const difference = z.object({
  creatorId: id,
  handle: z.string(),
  displayName: z.string(),
  agentId: id.nullable(),
  portalAgentId: id,
  /** The manager or group that leads to `portalAgentId`. */
  portalName: z.string(),
});
export type Difference = z.infer<typeof difference>;

export const assignmentsApi = {
  assignCreators: {
    method: 'PUT',
    path: '/assignments',
    summary: 'Give creators to an agent, or unassign them with null. All or nothing',
    body: handout.extend({ fromMonth }),
    reply: undoable,
  },
  assignHandouts: {
    method: 'PUT',
    path: '/assignments/handouts',
    summary: 'Give creators to several agents at once. All or nothing',
    body: z.object({ handouts, fromMonth }),
    reply: undoable,
  },
  undoAssignments: {
    method: 'POST',
    path: '/assignments/undo',
    summary: 'Take back a move, made or scheduled. Creators who have moved again since stay where they are',
    body: z.object({ batchId: id }),
    reply: moved,
  },
  cancelScheduledMoves: {
    method: 'POST',
    path: '/assignments/cancel',
    summary: "Cancel these creators' moves that are scheduled for next month",
    body: z.object({ creatorIds }),
    reply: done,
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
    summary: "The export's managers and groups, with their matches and suggestions",
    reply: portalNames,
  },
  matchManagers: {
    method: 'PUT',
    path: '/managers',
    summary:
      "Match managers and groups to agents, or clear matches, and assign their never-assigned creators. A manager's match wins over a group's",
    body: z.object({ matches: matches.default([]), groups: matches.default([]) }),
    reply: moved,
  },
  listDifferences: {
    method: 'GET',
    path: '/assignments/differences',
    summary: 'The creators whom the portal puts with another agent, apart from moves that the owner declined',
    reply: z.object({ differences: z.array(difference) }),
  },
  declineDifferences: {
    method: 'POST',
    path: '/assignments/declined',
    summary: 'Stop offering these moves. A later move in the portal is offered again',
    body: z.object({ handouts }),
    reply: done,
  },
} as const satisfies Endpoints;
