import { snoozeRange } from '@agency/core/today/actions';
import { todayApi } from '@agency/core/today/api';
import { injectMutation, injectQuery, invalidate, patchCached } from '@/store/endpoints';

export const getToday = injectQuery(todayApi, 'getToday', {
  providesTags: ['today', 'roster', 'targets'],
  storedFirst: () => true,
});

export const markAction = injectMutation(todayApi, 'markAction', {
  // Done closes follow-ups, and Undo opens them again.
  invalidatesTags: ['notes'],
  optimistic: ({ params, body: { status, until } }) =>
    patchCached(getToday, undefined, ({ date, actions }) => {
      const item = actions.find(({ id }) => id === params.id);
      if (!item) return;
      item.status = status;
      item.until = status === 'snoozed' ? (until ?? snoozeRange(date).first) : null;
    }),
  onReply(marked, { params }) {
    // Another id is another day's: the list was left open past midnight.
    if (marked.id !== params.id) return invalidate(getToday.tag);
    return patchCached(getToday, undefined, (morning) => {
      morning.actions = morning.actions.map((item) => (item.id === marked.id ? marked : item));
    });
  },
});
