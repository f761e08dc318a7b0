import type { Creator } from '@agency/core/roster/api';
import type { Month } from '@agency/core/calendar/dates';
import {
  projectedShare,
  reachedShare,
  shownPace,
  type Period,
  type ShownPace,
} from '@agency/core/pace/display';
import { decidingShareAtClose } from '@agency/core/pace/explanation';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { colors, space, tones } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { isolate, leftToRight } from '@/utils/bidi';
import { nameOf } from '@/components/pace/pace-look';
import { PaceBadge } from '@/components/pace/PaceBadge';
import { rowFrame } from '@/components/pace/row-frame';
import { TargetBar } from '@/components/pace/TargetBar';
import { useCreatorTags } from './use-creator-tags';

const ROW_GAP = space.sm;
const TOO_LONG_FOR_A_PHONE = 1_000_000;
/** Badges whose labels are phrases. */
const WORDY: ShownPace[] = ['awaiting', 'too_early', 'no_figures'];

/** Rows are all one height, so that a list of thousands never has to measure them. */
export function useRowHeight(stacked = false): number {
  const { fontScale } = useWindowDimensions();
  const { twoColumns } = useLayout();
  return Math.round((twoColumns && !stacked ? 84 : 116) * Math.max(1, fontScale)) + ROW_GAP;
}

type Props = {
  creator: Creator;
  period: Period;
  linkMonth: Month | undefined;
  agentLabel?: string | null;
  /** Keeps the phone's layout, for a narrow column of a wide screen. */
  stacked?: boolean;
  /** Given only while selecting. */
  selected?: boolean;
  onToggle?: (id: string) => void;
};

export const CreatorRow = memo(function CreatorRow(props: Props): ReactElement {
  const { creator, period, linkMonth, agentLabel, stacked, selected, onToggle } = props;
  const { t } = useTranslation();
  const { number, compact, percent } = useFormat();
  const { wide, twoColumns } = useLayout();
  const inColumns = twoColumns && !stacked;
  const fitted = (value: number | null): string =>
    !wide && (value ?? 0) >= TOO_LONG_FOR_A_PHONE ? compact(value) : number(value);
  const height = useRowHeight(stacked) - ROW_GAP;
  const [note] = useCreatorTags(creator, period);
  const selecting = selected !== undefined;

  const name = nameOf(creator);
  const share = reachedShare(creator);
  const projected = projectedShare(creator, period);
  const atClose = inColumns ? decidingShareAtClose(creator, period) : null;
  const projects = (fraction: number): string => t('pace.percentProjected', { percent: percent(fraction) });
  const reached = share !== null && t('pace.percentReached', { percent: percent(share) });
  const amount =
    creator.target === null
      ? number(creator.diamonds)
      : t('figures.ofTarget', { diamonds: fitted(creator.diamonds), target: fitted(creator.target) });
  const daily = !!creator.requiredDaily && t('pace.perDay', { daily: number(creator.requiredDaily) });
  const about = [
    inColumns && name !== creator.handle && leftToRight(`@${creator.handle}`),
    creator.tier !== null && t('figures.tierNamed', { tier: creator.tier }),
    agentLabel && isolate(agentLabel),
  ].filter(Boolean);

  const open = (): void =>
    router.push({
      pathname: '/creator/[id]',
      params: { id: creator.id, ...(linkMonth && { month: linkMonth }) },
    });
  const box = selecting && (
    <Icon name={selected ? 'checkbox' : 'square-outline'} size={22} color={colors.primary} />
  );
  const title = (
    <Text variant="rowTitle" numberOfLines={1}>
      {isolate(name)}
    </Text>
  );
  const facts = (
    <Text variant="caption" muted numberOfLines={1}>
      {note && (
        <Text variant="caption" color={tones[note.tone].text}>
          {about.length > 0 ? `${note.label} · ` : note.label}
        </Text>
      )}
      {about.join(' · ')}
    </Text>
  );
  const progress = (
    <View style={styles.progress}>
      <View style={styles.line}>
        <Text variant="strong" numberOfLines={1} style={styles.amount}>
          {amount}
        </Text>
        <Text variant="caption" muted numberOfLines={1} style={styles.shrink}>
          {daily}
        </Text>
      </View>
      <TargetBar progress={creator} period={period} />
    </View>
  );

  // The badge is a button of its own, so it lies over the row's button and not inside it.
  return (
    <View style={{ height, marginBottom: ROW_GAP }}>
      <Touchable
        role={selecting ? 'checkbox' : 'link'}
        aria-checked={selected}
        accessibilityLabel={[name, reached, amount, daily, note?.label, ...about].filter(Boolean).join(', ')}
        onPress={selecting ? () => onToggle?.(creator.id) : open}
        onLongPress={onToggle && (() => onToggle(creator.id))}
        style={[
          rowFrame.plain,
          styles.fill,
          inColumns ? styles.wideCard : styles.phoneCard,
          selected && rowFrame.selected,
        ]}
      >
        {inColumns ? (
          <>
            {box}
            <View style={styles.lead}>
              <Text
                color={share === null ? colors.muted : colors.deepest}
                numberOfLines={1}
                style={styles.figure}
              >
                {percent(share)}
              </Text>
              {share !== null && (
                <Text variant="caption" muted align="center" numberOfLines={1}>
                  {t('figures.reachedCaption')}
                </Text>
              )}
            </View>
            <View style={styles.who}>
              {title}
              {facts}
            </View>
            <View style={[styles.fill, styles.progress]}>
              {progress}
              {atClose !== null && (
                <Text variant="caption" muted align="end" numberOfLines={1}>
                  {t('pace.atClose', { value: projects(atClose) })}
                </Text>
              )}
            </View>
            <View style={styles.outlook}>
              <Text variant="caption" muted align="end" numberOfLines={1}>
                {projected !== null && projects(projected)}
              </Text>
            </View>
            <Icon name="chevron-forward" size={18} color={colors.primary} />
          </>
        ) : (
          <>
            <View style={styles.line}>
              {box}
              <View style={styles.fill}>{title}</View>
              <Text variant="strong" color={colors.dark}>
                {reached}
              </Text>
            </View>
            {progress}
            <View style={{ marginEnd: WORDY.includes(shownPace(creator, period)) ? '62%' : '40%' }}>
              {facts}
            </View>
          </>
        )}
      </Touchable>
      <View style={inColumns ? styles.wideBadge : styles.phoneBadge}>
        <PaceBadge creator={creator} period={period} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  phoneCard: { justifyContent: 'space-between', paddingHorizontal: 14, paddingTop: 10, paddingBottom: 13 },
  wideCard: { flexDirection: 'row', alignItems: 'center', gap: space.lg, paddingHorizontal: space.lg },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  amount: { flexGrow: 1 },
  lead: {
    width: 96,
    paddingEnd: space.lg,
    alignItems: 'center',
    borderEndWidth: 1,
    borderColor: colors.border,
  },
  figure: { fontSize: 24, lineHeight: 30, fontWeight: '800' },
  who: { flex: 1, gap: space.xs },
  progress: { gap: space.xs },
  outlook: { width: 150, paddingTop: 30 },
  phoneBadge: { position: 'absolute', end: 14, bottom: 0, maxWidth: '60%' },
  wideBadge: { position: 'absolute', end: 58, top: 10 },
});
