import type { ShownPace } from '@agency/core/pace/display';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';

export const PACE_LOOK: Record<ShownPace, { tone: Tone; icon: IconName }> = {
  reached: { tone: 'green', icon: 'checkmark-circle' },
  on_pace: { tone: 'blue', icon: 'trending-up' },
  behind: { tone: 'amber', icon: 'trending-down' },
  at_risk: { tone: 'red', icon: 'alert-circle' },
  missed: { tone: 'red', icon: 'close-circle' },
  awaiting: { tone: 'grey', icon: 'hourglass-outline' },
  too_early: { tone: 'grey', icon: 'time-outline' },
  no_figures: { tone: 'grey', icon: 'help-circle-outline' },
  no_target: { tone: 'grey', icon: 'flag-outline' },
};

/** What to call a creator: the portal's export has no names, only handles. */
export function nameOf(creator: { displayName: string; handle: string }): string {
  return creator.displayName || creator.handle;
}
