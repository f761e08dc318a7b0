import { authApi } from '@agency/core/accounts/api';
import { importsApi } from '@agency/core/imports/api';
import { systemApi } from '@agency/core/system/api';
import { storeAccount } from '@/store/account';
import { injectMutation, injectQuery } from '@/store/endpoints';

export const getHealth = injectQuery(systemApi, 'getHealth', { providesTags: [] });
export const getSampleExport = injectMutation(importsApi, 'getSampleExport');

export const openDemo = injectMutation(systemApi, 'openDemo', { saves: false });
export const register = injectMutation(authApi, 'register', { saves: false });
export const login = injectMutation(authApi, 'login', { saves: false });
export const sendMagicLink = injectMutation(authApi, 'sendMagicLink', { saves: false });
export const previewLink = injectMutation(authApi, 'previewLink', { saves: false });
export const exchangeMagicLink = injectMutation(authApi, 'exchangeMagicLink', { saves: false });
export const resendConfirmation = injectMutation(authApi, 'resendConfirmation', { saves: false });

export const confirmEmail = injectMutation(authApi, 'confirmEmail', { onReply: storeAccount });
export const setPassword = injectMutation(authApi, 'setPassword', { onReply: storeAccount });
export const updateProfile = injectMutation(authApi, 'updateProfile', {
  onReply: storeAccount,
  invalidatesTags: ({ body }) =>
    body.displayName ? ['team', 'activity', 'notes', 'threads', 'recruits'] : [],
});
