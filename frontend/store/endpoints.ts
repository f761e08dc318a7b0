export { invalidate, patchCached, prefetch, putCached, readAgain, readCached } from './cached';
export { injectMutation, write } from './mutations';
export { injectQuery } from './queries';
