import { offlineApi } from '@agency/core/offline/api';
import { injectMutation } from '@/store/endpoints';

/** Not cached itself: each part of its reply is kept under the call that would have read it. */
export const getOfflinePages = injectMutation(offlineApi, 'getOfflinePages');
