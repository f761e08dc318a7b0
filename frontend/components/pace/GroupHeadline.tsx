import type { Period } from '@agency/core/pace/display';
import { groupProgress, type Summary } from '@agency/core/roster/summary';
import { GROUP_DECIMALS } from '@agency/core/pace/totals';
import type { ReactElement } from 'react';
import { Headline } from './Headline';

type Props = { summary: Summary; period: Period; compact?: boolean };

export function GroupHeadline({ summary, ...rest }: Props): ReactElement {
  return (
    <Headline
      {...rest}
      diamonds={summary.totals.diamonds}
      progress={groupProgress(summary)}
      decimals={GROUP_DECIMALS}
    />
  );
}
