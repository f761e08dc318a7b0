import { importsApi } from '@agency/core/imports/api';
import type { Topic } from '@agency/core/live/api';
import { injectMutation, injectQuery } from '@/store/endpoints';

const FIGURES: Topic[] = ['imports', 'roster', 'agency', 'activity'];
const RECORDS: Topic[] = [...FIGURES, 'notes', 'threads'];

export const listImports = injectQuery(importsApi, 'listImports', { providesTags: ['imports'] });

export const previewImport = injectMutation(importsApi, 'previewImport', { saves: false });
export const applyImport = injectMutation(importsApi, 'applyImport', { invalidatesTags: FIGURES });
export const undoImport = injectMutation(importsApi, 'undoImport', { invalidatesTags: FIGURES });
export const answerQuestions = injectMutation(importsApi, 'answerQuestions', { invalidatesTags: RECORDS });
export const mergeCreators = injectMutation(importsApi, 'mergeCreators', { invalidatesTags: RECORDS });
export const deleteCreator = injectMutation(importsApi, 'deleteCreator', { invalidatesTags: RECORDS });
