import type { Creator } from '@agency/core/roster/api';
import { reachedShare, shownPace, type Period } from '@agency/core/pace/display';
import {
  arithmeticOf,
  isEarlyEstimate,
  joinedDuring,
  runningDayNote,
  type ProjectionSum,
} from '@agency/core/pace/explanation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Notice, Sheet, Text } from '@/components/ui';
import { colors, radii, space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { isolate, leftToRight } from '@/utils/bidi';
import { nameOf, PACE_LOOK } from './pace-look';

type StepProps = { title: string; sum?: string; sentences: (string | false | null)[] };

function Step({ title, sum, sentences }: StepProps): ReactElement {
  return (
    <Column gap={space.xs} style={styles.step}>
      <Text variant="eyebrow">{title}</Text>
      {sum && <Text variant="rowTitle">{leftToRight(sum)}</Text>}
      {sentences.map((sentence) => sentence && <Text key={sentence}>{sentence}</Text>)}
    </Column>
  );
}

type Props = { creator: Creator; period: Period; onClose: () => void };

/** The arithmetic behind a badge and a projection, in words, with the creator's own numbers and dates. */
export function PaceExplanation({ creator, period, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { number, percent, day } = useFormat();
  const pace = shownPace(creator, period);
  const { projection, atClose, required } = arithmeticOf(creator, period);
  const running = runningDayNote(creator, period);
  const joined = joinedDuring(creator, period.month);
  const reached = reachedShare(creator);
  const [diamonds, target] = [number(creator.diamonds), number(creator.target)];

  const projecting = (sum: ProjectionSum): Pick<StepProps, 'sum' | 'sentences'> => ({
    sum: `${number(sum.total)} ÷ ${number(sum.days)} × ${number(sum.length)} = ${number(sum.projected)}`,
    sentences: [
      t('pace.why.projectionSum', {
        diamonds: number(sum.total),
        date: day(sum.through),
        days: number(sum.days),
        monthDays: number(sum.length),
        projected: number(sum.projected),
      }),
      sum.share !== null && t('pace.why.projectionShare', { percent: percent(sum.share) }),
    ],
  });

  return (
    <Sheet title={t('pace.why.title')} onClose={onClose}>
      <Text variant="rowTitle">{isolate(nameOf(creator))}</Text>
      {creator.atRisk && creator.silent && (
        <Notice
          tone="red"
          icon="videocam-off-outline"
          title={creator.neverLive ? t('pace.neverLive') : t('pace.quiet', { count: creator.quietDays ?? 0 })}
          message={t('pace.why.silent')}
        />
      )}
      <Notice
        {...PACE_LOOK[pace]}
        title={t(`pace.${pace}`)}
        message={running ? t(`pace.running.${running}`) : t(`pace.rule.${pace}`)}
      />
      {creator.status === 'left' && <Text>{t('pace.why.left')}</Text>}
      {creator.status === 'active' && creator.unlisted && (
        <Text>{t('pace.why.unlisted', { date: day(creator.unlistedSince) })}</Text>
      )}
      {reached !== null && (
        <Step
          title={t('pace.why.earned')}
          sentences={[t('pace.why.earnedSum', { diamonds, target, percent: percent(reached) })]}
        />
      )}
      {projection && <Step title={t('figures.projected')} {...projecting(projection)} />}
      {projection && joined && (
        <Text muted>
          {t(creator.newSince ? 'pace.why.joined' : 'pace.why.returning', { date: day(joined) })}
        </Text>
      )}
      {isEarlyEstimate(creator, period) && <Text muted>{t('pace.why.early')}</Text>}
      {atClose && <Step title={t('pace.why.atClose')} {...projecting(atClose)} />}
      {required && (
        <Step
          title={t('figures.requiredDaily')}
          sum={`(${target} − ${number(creator.diamonds ?? 0)}) ÷ ${number(required.days)} = ${number(required.daily)}`}
          sentences={[
            t('pace.why.requiredSum', {
              remaining: number(required.remaining),
              date: day(required.from),
              days: number(required.days),
              daily: number(required.daily),
            }),
          ]}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  step: { padding: space.md, borderRadius: radii.row, backgroundColor: colors.page },
});
