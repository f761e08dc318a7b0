import type { Month } from '@agency/core/calendar/dates';
import type { Period } from '@agency/core/pace/display';
import type { Creator } from '@agency/core/roster/api';
import type { SortKey } from '@agency/core/roster/sort';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { PaceBadge } from '@/components/pace/PaceBadge';
import { Icon, Text, Touchable } from '@/components/ui';
import { colors } from '@/constants/theme';
import type { CreatorTag } from './creator-tags';

// What a creator's card on a phone and their line in the table have in common.

export type RowProps = {
  creator: Creator;
  period: Period;
  linkMonth: Month | undefined;
  agentLabel?: string | null;
  coverLabel?: string | null;
  /** The row shows this figure, whatever else it has room for. */
  sortKey?: SortKey;
  /** What the view on show is about, such as a milestone's progress. */
  detail?: string;
  /** Given only while selecting. */
  selected?: boolean;
  onToggle?: (id: string) => void;
};

export type RowLook = Partial<
  Record<'row' | 'button' | 'selected' | 'badge' | 'badgeTarget', StyleProp<ViewStyle>>
>;

type ShellProps = {
  row: RowProps;
  spoken: (string | false | null | undefined)[];
  height: number;
  look: RowLook;
  children: ReactNode;
};

/** Opens the creator, or while selecting ticks them. The badge is a button of its own, so it lies over this one. */
export function RowShell({ row, spoken, height, look, children }: ShellProps): ReactElement {
  const { creator, period, linkMonth, selected, onToggle } = row;
  const { id } = creator;
  const open = (): void =>
    router.push({ pathname: '/creator/[id]', params: { id, ...(linkMonth && { month: linkMonth }) } });
  const toggle = onToggle && ((): void => onToggle(id));
  return (
    <View style={[look.row, { height }]}>
      <Touchable
        role={selected === undefined ? 'link' : 'checkbox'}
        aria-checked={selected}
        accessibilityLabel={spoken.filter(Boolean).join(', ')}
        onPress={selected === undefined ? open : toggle}
        onLongPress={toggle}
        style={[look.button, selected && look.selected]}
      >
        {children}
      </Touchable>
      <View style={look.badge}>
        <PaceBadge creator={creator} period={period} style={look.badgeTarget} />
      </View>
    </View>
  );
}

export function TickBox({ selected }: { selected: boolean }): ReactElement {
  return <Icon name={selected ? 'checkbox' : 'square-outline'} size={22} color={colors.primary} />;
}

export function TagLine({ tags, lines = 1 }: { tags: CreatorTag[]; lines?: number }): ReactElement | null {
  if (tags.length === 0) return null;
  return (
    <Text variant="caption" numberOfLines={lines}>
      {tags.flatMap(({ label, tone }, index) => [
        index > 0 && ' · ',
        <Text key={index} variant="caption" tone={tone === 'grey' ? undefined : tone}>
          {label}
        </Text>,
      ])}
    </Text>
  );
}
