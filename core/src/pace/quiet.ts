import { hasStopped, type Presence } from './pace';

/** Finished days without LIVE from which a creator is silent, and so at risk. */
export const SILENT_DAYS = 3;
/** And from which they are dormant rather than slipping. */
const DORMANT_DAYS = 14;

type Quietness = 'slipping' | 'dormant';

/** One who left or is no longer listed is neither. */
export function quietnessOf(creator: Presence & { quietDays: number | null }): Quietness | null {
  const days = creator.quietDays ?? 0;
  if (days < SILENT_DAYS || hasStopped(creator)) return null;
  return days < DORMANT_DAYS ? 'slipping' : 'dormant';
}

type Flagged = Presence & { quietDays: number | null; atRisk: boolean };

/** Screens count the dormant apart, so that "at risk" picks out those whom a message can still help. */
export function needsHelp(creator: Flagged): boolean {
  return creator.atRisk && quietnessOf(creator) !== 'dormant';
}

/** Those at risk, as screens count them. The two counts do not overlap. */
export function countRisk(creators: readonly Flagged[]): { atRisk: number; dormant: number } {
  const atRisk = creators.filter(needsHelp).length;
  return { atRisk, dormant: creators.filter((creator) => creator.atRisk).length - atRisk };
}
