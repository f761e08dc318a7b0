import { isPast, shownPace, type Period } from '@agency/core/pace/display';
import { spareDaysOf, type DaysPace } from '@agency/core/pace/valid-days';
import type { Creator } from '@agency/core/roster/api';
import type { ReactElement } from 'react';
import { useAgentNames } from '@/components/members/use-agent-names';
import { PACE_LOOK } from '@/components/pace/pace-look';
import { useWords } from '@/components/pace/wording';
import { Card, Properties, PropertyRow, Tag, Text } from '@/components/ui';
import { SORTED_FIGURES } from './sorted-figures';

const DAYS_LOOK = {
  reached: PACE_LOOK.reached,
  possible: PACE_LOOK.on_pace,
  out_of_reach: PACE_LOOK.missed,
} satisfies Record<DaysPace, unknown>;

type Props = { creator: Creator; period: Period };

function EndedWith({ agentId }: Pick<Creator, 'agentId'>): ReactElement | null {
  const { t } = useWords();
  const name = useAgentNames()(agentId);
  return name ? <PropertyRow label={t('common.agent')} value={name} /> : null;
}

export function ActivityCard({ creator, period }: Props): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const { daysPace, tierMove, rankedUp } = creator;
  const hoursPace = shownPace({ ...creator, pace: creator.hoursPace }, period);
  const spare = daysPace === 'possible' ? spareDaysOf(creator) : null;
  const move = rankedUp ? 'ranked_up' : tierMove;
  return (
    <Card title={t('creators.detail.activity')} icon="videocam-outline">
      <Properties>
        <PropertyRow
          label={t('figures.liveDays')}
          help={spare === null ? undefined : t('pace.spareDays', { count: spare })}
          value={
            <>
              <Text variant="strong">{SORTED_FIGURES.liveDays(words, creator)}</Text>
              {daysPace && <Tag label={t(`pace.days.${daysPace}`)} {...DAYS_LOOK[daysPace]} />}
            </>
          }
        />
        <PropertyRow
          label={t('figures.liveHours')}
          value={
            <>
              <Text variant="strong">{SORTED_FIGURES.liveHours(words, creator)}</Text>
              {hoursPace !== 'no_target' && <Tag label={t(`pace.${hoursPace}`)} {...PACE_LOOK[hoursPace]} />}
            </>
          }
        />
        <PropertyRow
          label={t('figures.tier')}
          value={creator.tier ?? t('figures.unknown')}
          help={move ? t(`figures.tierMove.${move}`) : undefined}
        />
        <PropertyRow label={t('figures.lastMonth')} value={format.number(creator.lastMonthDiamonds)} />
        {isPast(period) && <EndedWith agentId={creator.agentId} />}
      </Properties>
    </Card>
  );
}
