import type { View } from '@agency/core/roster/filter';

export const VIEW_LABELS = {
  all: 'common.all',
  at_risk: 'pace.at_risk',
  slipping: 'creators.views.slipping',
  follow_ups: 'creators.views.follow_ups',
  near_tier: 'creators.views.near_tier',
  within_reach: 'creators.withinReach',
  days_hours: 'creators.views.days_hours',
  new: 'creators.views.new',
  behind: 'pace.behind',
  reached: 'pace.reached',
  missed: 'pace.missed',
  awaiting: 'pace.awaiting',
  no_target: 'pace.no_target',
  dormant: 'creators.views.dormant',
  never_live: 'pace.neverLive',
  gone: 'creators.views.gone',
} as const satisfies Record<View, string>;

/** The views whose names need a sentence. */
export const EXPLAINED_VIEWS = [
  'at_risk',
  'slipping',
  'near_tier',
  'within_reach',
  'days_hours',
  'new',
  'dormant',
  'gone',
] as const satisfies readonly View[];
