import { isProjecting, type Period } from '@agency/core/pace/display';
import { averageDailyOf } from '@agency/core/pace/pace';
import type { Creator } from '@agency/core/roster/api';
import { tierAimsOf } from '@agency/core/roster/tier-aim';
import type { ReactElement } from 'react';
import { chanceText, tenthsText, tierAimText, useWords, type Words } from '@/components/pace/wording';
import { Properties, PropertyRow, Text } from '@/components/ui';

function Chance({ chance }: { chance: number | null }): ReactElement | null {
  const words = useWords();
  if (chance === null) return null;
  return (
    <>
      <Text variant="strong" align="end">
        {chanceText(words, chance)}
      </Text>
      <Text variant="caption" align="end">
        {tenthsText(words, chance)}
      </Text>
    </>
  );
}

function reasonFor({ t, format }: Words, creator: Creator): string {
  const figures = {
    daily: format.number(creator.requiredDaily),
    average: format.number(averageDailyOf(creator)),
  };
  return [t('odds.reason', figures), creator.silent && t('odds.quiet'), t('odds.rough')]
    .filter(Boolean)
    .join(' ');
}

type Props = { creator: Creator; period: Period };

/** The odds of the target, and what it takes to keep the tier and to reach the next. */
export function Outlook({ creator, period }: Props): ReactElement | null {
  const words = useWords();
  const { t, format } = words;
  if (!isProjecting(creator, period)) return null;
  return (
    <Properties>
      {creator.chance !== null && creator.pace !== 'reached' && (
        <PropertyRow
          label={t('odds.ofTarget')}
          help={reasonFor(words, creator)}
          value={<Chance chance={creator.chance} />}
        />
      )}
      {tierAimsOf(creator, period).map((aim) => (
        <PropertyRow
          key={aim.kind}
          label={tierAimText(words, aim)}
          help={t('pace.perDay', { daily: format.number(aim.requiredDaily) })}
          value={<Chance chance={aim.chance} />}
        />
      ))}
    </Properties>
  );
}
