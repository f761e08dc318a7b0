import { recruitsApi, type Recruit } from '@agency/core/recruits/api';
import { injectMutation, injectQuery, patchCached } from '@/store/endpoints';
import { followRecruit } from './use-board-stage';

export const listRecruits = injectQuery(recruitsApi, 'listRecruits', { providesTags: ['recruits'] });

export const getEligibilityCriteria = injectQuery(recruitsApi, 'getEligibilityCriteria', {
  providesTags: ['recruits'],
});

function replaceRecruit(id: string, replacement: Recruit[]): void {
  patchCached(listRecruits, undefined, (list) => {
    list.recruits = [...replacement, ...list.recruits.filter((recruit) => recruit.id !== id)];
  });
}

function onReply(recruit: Recruit): void {
  replaceRecruit(recruit.id, [recruit]);
  followRecruit(recruit);
}

export const createRecruit = injectMutation(recruitsApi, 'createRecruit', { onReply });

export const updateRecruit = injectMutation(recruitsApi, 'updateRecruit', {
  invalidatesTags: [listRecruits.tag],
  optimistic: ({ params, body: { stage } }) =>
    stage
      ? patchCached(listRecruits, undefined, ({ recruits }) => {
          for (const recruit of recruits) if (recruit.id === params.id) recruit.stage = stage;
        })
      : [],
  onReply,
});

export const checkEligibility = injectMutation(recruitsApi, 'checkEligibility', { onReply });

export const deleteRecruit = injectMutation(recruitsApi, 'deleteRecruit', {
  onReply: (_reply, { params }) => replaceRecruit(params.id, []),
});

export const setEligibilityCriteria = injectMutation(recruitsApi, 'setEligibilityCriteria', {
  invalidatesTags: ['recruits'],
});
