import { z } from 'zod';
import { chatApi } from '../chat/api';
import { coachingApi } from '../coaching/api';
import type { Endpoints } from '../contract/endpoint';
import { id } from '../contract/fields';
import { milestonesApi } from '../milestones/api';
import { overviewApi } from '../overview/api';
import { creatorsApi } from '../roster/api';
import { targetsApi } from '../targets/api';
import { tierHistoryApi } from '../tiers/api';

/** What fits beside the lists in a phone's cache, and how many creators one request carries. */
export const OFFLINE_COPY = { creators: 200, messages: 10, page: 25 } as const;

const pageQuery = z.object({
  page: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(OFFLINE_COPY.creators / OFFLINE_COPY.page)
    .default(1),
});

const written = { listNotes: coachingApi.listNotes.reply, listMessages: chatApi.listMessages.reply };

/** The reads behind a creator's page, each with its default query. */
const pageReplies = z.object({ getCreatorPage: overviewApi.getCreatorPage.reply, ...written });
export type PageReplies = z.infer<typeof pageReplies>;
export const PAGE_CALLS = pageReplies.keyof().options;

const detailReplies = z.object({
  getCreatorStats: creatorsApi.getCreatorStats.reply,
  getCreatorCurves: overviewApi.getCreatorCurves.reply,
  listTargetChanges: targetsApi.listTargetChanges.reply,
  listMilestones: milestonesApi.listMilestones.reply,
  getTierHistory: tierHistoryApi.getTierHistory.reply,
  ...written,
});
export const DETAIL_CALLS = detailReplies.keyof().options;

export const offlineApi = {
  getOfflinePages: {
    method: 'GET',
    path: '/offline/pages',
    summary: 'The pages, notes and threads of the creators whom the caller manages or covers, 25 at a time',
    query: pageQuery,
    reply: z.object({ creators: z.array(z.object({ id, replies: pageReplies })), hasMore: z.boolean() }),
  },
  getOfflineCopy: {
    method: 'GET',
    path: '/offline/creators',
    summary: 'The same creators as /offline/pages, with each part of a page as its own call answers it',
    query: pageQuery,
    reply: z.object({ creators: z.array(z.object({ id, replies: detailReplies })), hasMore: z.boolean() }),
  },
} as const satisfies Endpoints;
