import type { Agency } from '@agency/core/agency/api';
import { DETAIL_CALLS, OFFLINE_COPY, type DetailReplies } from '@agency/core/offline/api';
import { endOf, refreshedPage } from '@agency/core/chat/threads';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { store } from '@/store';
import { prefetch, putCached, readCached } from '@/store/cache';
import { keyOf, type Entries } from '@/store/api';
import { viewerOf } from '@/store/session';
import { callApi } from '@/services/api';

/** `before` is the cache as it was when the copy was asked for. What has changed since is newer than the copy. */
function keepDetail(id: string, replies: DetailReplies, before: Entries): void {
  const viewer = viewerOf(store.getState());
  // The end of a thread is enough to have unasked, and it leaves whatever has been read in place.
  const opened = readCached('listMessages', { params: { id }, query: {} });
  const end = endOf(replies.listMessages, OFFLINE_COPY.messages);
  const kept = { ...replies, listMessages: opened ? refreshedPage(opened, end) : end };
  for (const name of DETAIL_CALLS) {
    // The cache key has to be the one that Creator detail asks with.
    const input = { params: { id }, query: name === 'getCreatorStats' ? { days: 30 } : {} };
    const held = readCached(name, input);
    if (held !== before[keyOf(name, { ...input, ...viewer })]?.data) continue;
    const fresh = copyWithStructuralSharing(held, kept[name]);
    if (fresh !== held) putCached(name, input, fresh);
  }
}

/** Fills the cache with each tab's list and the detail of the member's own creators, visited or not. */
export async function copyForOffline(
  { id: teamId, role }: Pick<Agency, 'id' | 'role'>,
  stillWanted: () => boolean,
): Promise<void> {
  await Promise.all([
    prefetch('listCreators', { query: {} }),
    prefetch('getToday'),
    prefetch('listThreads'),
    prefetch('listMessages', { params: { id: teamId }, query: {} }),
    prefetch('listRecruits'),
    role === 'owner' ? prefetch('listAgents', { query: {} }) : prefetch('getMyBonus', { query: {} }),
  ]);
  for (let page = 1; stillWanted(); page++) {
    const before = store.getState().server.queries;
    const outcome = await callApi('getOfflineCopy', { query: { page } });
    if (!outcome.ok || !stillWanted()) return;
    for (const { id, replies } of outcome.data.creators) keepDetail(id, replies, before);
    if (!outcome.data.hasMore) return;
  }
}
