import { chatApi } from '@agency/core/chat/api';
import { injectMutation, injectQuery, patchCached } from '@/store/endpoints';

/** An import can rename a thread's creator. */
export const listThreads = injectQuery(chatApi, 'listThreads', { providesTags: ['threads', 'imports'] });

export const listMessages = injectQuery(chatApi, 'listMessages', { providesTags: ['threads'] });

/** History is not kept on the device. */
export const listEarlierMessages = injectMutation(chatApi, 'listMessages');

export const setMessengerLink = injectMutation(chatApi, 'setMessengerLink', {
  invalidatesTags: ['today'],
  onReply: ({ link }, { params }) =>
    patchCached(listMessages, { params }, (page) => ({ ...page, messengerLink: link })),
});

export const pasteMessengers = injectMutation(chatApi, 'pasteMessengers', {
  invalidatesTags: [listMessages.tag, 'today'],
});
