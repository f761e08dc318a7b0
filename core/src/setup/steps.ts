import type { Agency } from '../agency/api';

export const SETUP_STEPS = ['agency', 'figures', 'plan', 'invite'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

type SetupFacts = Pick<Agency, 'figuresThrough' | 'portalStatus' | 'subscriptionState' | 'seatsUsed'>;

/** In order. Inviting leaves no trace until someone joins, so the owner also ends it with `finished`. */
export function unfinishedSteps(agency: SetupFacts, finished: boolean): SetupStep[] {
  const done: Record<SetupStep, boolean> = {
    agency: true,
    figures: agency.figuresThrough !== null || agency.portalStatus === 'ok',
    plan: agency.subscriptionState !== 'none',
    invite: finished || agency.seatsUsed > 0,
  };
  return SETUP_STEPS.filter((step) => !done[step]);
}

/** The app opens on setup until the owner has subscribed. After that, Today points to what is left. */
export function opensOnSetup(agency: Pick<Agency, 'role' | 'subscriptionState'>): boolean {
  return agency.role === 'owner' && agency.subscriptionState === 'none';
}
