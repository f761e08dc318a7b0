import { z } from 'zod';
import { chatApi } from '../chat/api';
import { coachingApi } from '../coaching/api';
import { creatorsApi } from '../roster/api';
import type { Endpoints } from '../contract/endpoint';
import { id } from '../contract/fields';
import { overviewApi } from '../overview/api';
import { targetsApi } from '../targets/api';
import { milestonesApi } from '../milestones/api';
import { tierHistoryApi } from '../tiers/api';

/** What fits beside the lists in a phone's cache, and how many creators one request carries. */
export const OFFLINE_COPY = { creators: 200, messages: 10, page: 25 } as const;

/** The reads behind Creator detail, each with its default query. */
const detailReplies = z.object({
  getCreatorStats: creatorsApi.getCreatorStats.reply,
  getCreatorCurves: overviewApi.getCreatorCurves.reply,
  listTargetChanges: targetsApi.listTargetChanges.reply,
  listMilestones: milestonesApi.listMilestones.reply,
  getTierHistory: tierHistoryApi.getTierHistory.reply,
  listNotes: coachingApi.listNotes.reply,
  listMessages: chatApi.listMessages.reply,
});
export type DetailReplies = z.infer<typeof detailReplies>;
export const DETAIL_CALLS = detailReplies.keyof().options;

export const offlineApi = {
  getOfflineCopy: {
    method: 'GET',
    path: '/offline/creators',
    summary: "Everything on Creator detail, for a page of the caller's own creators",
    query: z.object({
      page: z.coerce
        .number<number>()
        .int()
        .min(1)
        .max(OFFLINE_COPY.creators / OFFLINE_COPY.page)
        .default(1),
    }),
    reply: z.object({ creators: z.array(z.object({ id, replies: detailReplies })), hasMore: z.boolean() }),
  },
} as const satisfies Endpoints;
