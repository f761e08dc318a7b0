import { reachedShare, shownPace, type ShownPace } from '@agency/core/pace/display';
import type { SortKey } from '@agency/core/roster/sort';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { nameOf } from '@/components/pace/pace-look';
import { rowFrame } from '@/components/pace/row-frame';
import { TargetBar } from '@/components/pace/TargetBar';
import { daysAndHoursText, useWords } from '@/components/pace/wording';
import { Text } from '@/components/ui';
import { colors, space } from '@/constants/theme';
import { isolate } from '@/utils/bidi';
import { rowTags } from './creator-tags';
import { RowShell, TagLine, TickBox, type RowLook, type RowProps } from './row-parts';
import { SORT_LABELS, SORTED_FIGURES } from './sorted-figures';

const HEIGHT = 90;
const DETAIL_HEIGHT = 18;
const GAP = 6;
/** Badges whose labels are phrases. */
const WORDY: ShownPace[] = ['awaiting', 'too_early', 'no_figures'];
const ALWAYS_SHOWN: SortKey[] = ['diamonds', 'reached', 'target', 'requiredDaily', 'tier', 'name'];

/** With the gap below. A list's rows are all one height, so that thousands never have to be measured. */
export function useRowHeight(hasDetail: boolean): number {
  const { fontScale } = useWindowDimensions();
  return Math.round((HEIGHT + (hasDetail ? DETAIL_HEIGHT : 0)) * Math.max(1, fontScale)) + GAP;
}

/** A creator in a narrow list. */
export const CreatorRow = memo(function CreatorRow(props: RowProps): ReactElement {
  const { creator, period, agentLabel, coverLabel, sortKey = 'diamonds', detail, selected } = props;
  const words = useWords();
  const { t, format } = words;
  const height = useRowHeight(detail !== undefined) - GAP;

  const name = nameOf(creator);
  const share = reachedShare(creator);
  const reached = share !== null && t('pace.percentReached', { percent: format.percent(share) });
  const diamonds = format.number(creator.diamonds);
  const amount =
    creator.target === null
      ? diamonds
      : t('figures.ofTarget', { diamonds, target: format.number(creator.target) });
  const tier = creator.tier !== null && t('figures.tierNamed', { tier: creator.tier });
  const daily = !!creator.requiredDaily && t('pace.perDay', { daily: format.number(creator.requiredDaily) });
  const sorted = !ALWAYS_SHOWN.includes(sortKey) && SORTED_FIGURES[sortKey](words, creator);
  const aside = sorted ? t(SORT_LABELS[sortKey]) : daily;
  const activity = daysAndHoursText(words, creator);
  const tags = rowTags(words, creator, period, coverLabel);
  if (agentLabel) tags.push({ label: isolate(agentLabel), tone: 'grey' });
  const spoken = [
    name,
    reached,
    amount,
    aside,
    sorted,
    tier,
    activity,
    detail,
    ...tags.map(({ label }) => label),
  ];

  return (
    <RowShell row={props} height={height} look={LOOK} spoken={spoken}>
      <View style={styles.line}>
        {selected !== undefined && <TickBox selected={selected} />}
        <Text variant="rowTitle" numberOfLines={1}>
          {isolate(name)}
        </Text>
        <Text variant="caption" numberOfLines={1} style={styles.lead}>
          {tier}
        </Text>
        <Text variant="strong" color={colors.dark} style={styles.whole}>
          {reached}
        </Text>
      </View>
      <View style={styles.line}>
        <Text variant="label" numberOfLines={1} style={styles.lead}>
          {amount}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {aside}
        </Text>
        {sorted && (
          <Text variant="label" color={colors.dark} style={styles.whole}>
            {sorted}
          </Text>
        )}
      </View>
      <View style={styles.line}>
        <View style={styles.bar}>
          <TargetBar progress={creator} period={period} />
        </View>
        {activity !== '' && (
          <Text variant="caption" numberOfLines={1}>
            {activity}
          </Text>
        )}
      </View>
      {detail !== undefined && (
        <Text variant="caption" color={colors.dark} numberOfLines={1}>
          {detail}
        </Text>
      )}
      <View style={WORDY.includes(shownPace(creator, period)) ? styles.besideWordy : styles.besideBadge}>
        <TagLine tags={tags} />
      </View>
    </RowShell>
  );
});

const styles = StyleSheet.create({
  row: { marginBottom: GAP },
  card: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: space.md,
    paddingTop: 4,
    paddingBottom: 3,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  lead: { flexGrow: 1, flexShrink: 0 },
  bar: { flex: 1, minWidth: 64 },
  whole: { flexShrink: 0 },
  besideBadge: { minHeight: 23, justifyContent: 'center', marginEnd: '34%' },
  besideWordy: { minHeight: 23, justifyContent: 'center', marginEnd: '60%' },
  badge: { position: 'absolute', end: space.md, bottom: 0, maxWidth: '56%' },
  badgeTarget: { justifyContent: 'flex-end', paddingBottom: 4 },
});

const LOOK: RowLook = {
  row: styles.row,
  button: [rowFrame.plain, styles.card],
  selected: rowFrame.selected,
  badge: styles.badge,
  badgeTarget: styles.badgeTarget,
};
