import type { Creator } from '@agency/core/roster/api';
import type { Month } from '@agency/core/calendar/dates';
import type { Curve } from '@agency/core/figures/curves';
import {
  isPast,
  isProjecting,
  projectedShare,
  remainingOf,
  shownPace,
  type Period,
} from '@agency/core/pace/display';
import { dominantDay, runningDayNote } from '@agency/core/pace/explanation';
import { useState, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCoverLabel } from '@/components/members/use-cover-label';
import { Button, Card, Notice, Row, Tag } from '@/components/ui';
import { space } from '@/constants/theme';
import { useAgency } from '@/hooks/use-agency';
import { useWords } from '@/components/pace/wording';
import { FigureTile, FigureTiles } from '@/components/pace/FigureTile';
import { Headline } from '@/components/pace/Headline';
import { MonthPicker } from '@/components/pace/MonthPicker';
import { PaceBadge } from '@/components/pace/PaceBadge';
import { PaceExplanation } from '@/components/pace/PaceExplanation';
import { ShareSheet } from './ShareSheet';
import { pageTags } from './creator-tags';
import { Outlook } from './Outlook';

export type TargetSheetPart = ComponentType<{ creator: Creator; month: Month; onClose: () => void }>;

type Props = {
  creator: Creator;
  period: Period;
  curve: Curve | undefined;
  TargetSheet: TargetSheetPart;
  onMonthChange: (month: Month) => void;
};

/** One creator's month: diamonds against target, where it is heading, and what it takes from here. */
export function PaceCard({ creator, period, curve, TargetSheet, onMonthChange }: Props): ReactElement {
  const words = useWords();
  const { t } = words;
  const { number, percent, day } = words.format;
  const { isOwner, canEdit } = useAgency();
  const tags = pageTags(words, creator, period, useCoverLabel()(creator.agentId));
  const [sheet, setSheet] = useState<'why' | 'target' | 'share' | null>(null);
  const close = (): void => setSheet(null);
  const explain = (): void => setSheet('why');

  const { target, diamonds } = creator;
  const projecting = isProjecting(creator, period);
  const share = projectedShare(creator, period);
  const running = runningDayNote(creator, period);
  const dominant = projecting && curve && diamonds ? dominantDay(curve, period.month) : null;
  const open = !isPast(period) && creator.status === 'active';
  const remaining = remainingOf(creator);

  return (
    <Card style={styles.card}>
      <View style={styles.controls}>
        <MonthPicker month={period.month} today={period.today} onChange={onMonthChange} />
        {(creator.atRisk || shownPace(creator, period) !== 'awaiting') && (
          <PaceBadge creator={creator} period={period} />
        )}
      </View>
      <Headline diamonds={diamonds} progress={creator} period={period} />
      {tags.length > 0 && (
        <Row gap={space.sm} wrap>
          {tags.map((tag) => (
            <Tag key={tag.label} {...tag} />
          ))}
        </Row>
      )}
      {running && <Notice tone="blue" icon="time-outline" message={t(`pace.running.${running}`)} />}
      <FigureTiles>
        <FigureTile
          label={t('figures.target')}
          value={target === null ? t('pace.no_target') : number(target)}
          notes={[
            creator.carriedOver && t('pace.carriedOver'),
            !!remaining && t(open ? 'pace.toGo' : 'pace.short', { diamonds: number(remaining) }),
          ]}
        />
        {projecting && (
          <FigureTile
            label={t('figures.projected')}
            value={number(creator.projected)}
            notes={[share !== null && t('pace.percentProjected', { percent: percent(share) })]}
            onExplain={explain}
          />
        )}
        {creator.requiredDaily !== null && (
          <FigureTile
            label={t('figures.requiredDaily')}
            value={number(creator.requiredDaily)}
            onExplain={explain}
          />
        )}
        {open && !creator.unlisted && (
          <FigureTile label={t('figures.recentDaily')} value={number(creator.recentDaily)} />
        )}
      </FigureTiles>
      <Outlook creator={creator} period={period} />
      {dominant && (
        <Notice
          tone="amber"
          icon="flash-outline"
          message={t('pace.dominantDay', { date: day(dominant.day), percent: percent(dominant.share) })}
        />
      )}
      <Row gap={space.sm} wrap>
        {isOwner && open && (
          <Button
            compact
            icon="flag-outline"
            label={t(target === null ? 'creators.detail.setTarget' : 'creators.detail.editTarget')}
            disabled={!canEdit}
            onPress={() => setSheet('target')}
            style={styles.action}
          />
        )}
        {diamonds !== null && (
          <Button
            compact
            variant="outlined"
            icon="share-outline"
            label={t('creators.share.title')}
            onPress={() => setSheet('share')}
            style={styles.action}
          />
        )}
      </Row>
      {sheet === 'why' && <PaceExplanation creator={creator} period={period} onClose={close} />}
      {sheet === 'target' && <TargetSheet creator={creator} month={period.month} onClose={close} />}
      {sheet === 'share' && <ShareSheet creator={creator} period={period} onClose={close} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.sm },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -space.md,
    paddingEnd: space.md,
    marginBottom: -space.sm,
  },
  action: { flexGrow: 1 },
});
