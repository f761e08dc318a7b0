import type { Agency } from '@agency/core/agency/api';
import { endOf, refreshedPage } from '@agency/core/chat/threads';
import { OFFLINE_COPY, type PageReplies } from '@agency/core/offline/api';
import { getMyBonus } from '@/components/bonus/endpoints';
import { listMessages, listThreads } from '@/components/chat/endpoints';
import { listNotes } from '@/components/coaching/endpoints';
import { getCreatorPage, getRosterCues, listCreators, rosterInput } from '@/components/creators/endpoints';
import { listAgents, listMembers } from '@/components/members/endpoints';
import { getEligibilityCriteria, listRecruits } from '@/components/recruits/endpoints';
import { getToday } from '@/components/today/endpoints';
import { store, type RootState } from '@/store';
import { keepForOffline, readsFinished, selectCached } from '@/store/cached';
import { prefetch, readCached, write } from '@/store/endpoints';
import { getOfflinePages } from './endpoints';

/** `before` is the state when the copy was asked for. A note that was saved since is newer than the copy. */
function keepCreator(id: string, replies: PageReplies, before: RootState): void {
  const input = { params: { id } };
  keepForOffline(getCreatorPage, input, replies.getCreatorPage);
  if (readCached(listNotes, input) === selectCached(before, listNotes, input))
    keepForOffline(listNotes, input, replies.listNotes);
  // The end of a thread is enough to have unasked, and it leaves whatever has been read in place.
  const opened = readCached(listMessages, input);
  const end = endOf(replies.listMessages, OFFLINE_COPY.messages);
  keepForOffline(listMessages, input, opened ? refreshedPage(opened, end) : end);
}

/** Fills the cache with each tab's list and the pages of the member's own creators, visited or not. */
export async function copyForOffline(
  { id: teamId, role }: Pick<Agency, 'id' | 'role'>,
  stillWanted: () => boolean,
): Promise<void> {
  // The open screen has a slow connection to itself first.
  await readsFinished();
  if (!stillWanted()) return;
  await Promise.all([
    prefetch(getToday),
    prefetch(listCreators, rosterInput()),
    prefetch(getRosterCues),
    prefetch(listThreads),
    prefetch(listMessages, { params: { id: teamId } }),
    prefetch(listRecruits),
    prefetch(getEligibilityCriteria),
    ...(role === 'owner' ? [prefetch(listAgents), prefetch(listMembers)] : [prefetch(getMyBonus)]),
  ]);
  for (let page = 1; stillWanted(); page++) {
    const before = store.getState();
    const outcome = await write(getOfflinePages, { query: { page } });
    if (!outcome.ok || !stillWanted()) return;
    for (const { id, replies } of outcome.data.creators) keepCreator(id, replies, before);
    if (!outcome.data.hasMore) return;
  }
}
