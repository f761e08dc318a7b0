import { hasStopped, type Presence } from './pace';

/** Finished days without LIVE from which a creator is silent, and so at risk. */
export const SILENT_DAYS = 3;
/** And from which they are dormant rather than slipping. */
export const DORMANT_DAYS = 14;

export type Quietness = 'slipping' | 'dormant';

/** One who left or is no longer listed is neither. */
export function quietnessOf(creator: Presence & { quietDays: number | null }): Quietness | null {
  const days = creator.quietDays ?? 0;
  if (days < SILENT_DAYS || hasStopped(creator)) return null;
  return days < DORMANT_DAYS ? 'slipping' : 'dormant';
}
