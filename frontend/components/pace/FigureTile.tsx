import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Text, Touchable } from '@/components/ui';
import { colors, radii, space } from '@/constants/theme';

type Props = {
  label: string;
  value: string;
  notes?: (string | false | null)[];
  /** Only as large as its text, for a line of controls. */
  compact?: boolean;
  /** Opens the figure's arithmetic. */
  onExplain?: () => void;
};

export function FigureTile({ label, value, notes = [], compact, onExplain }: Props): ReactElement {
  const { t } = useTranslation();
  const shownNotes = notes.filter((note) => typeof note === 'string');
  const style = [styles.tile, compact ? styles.compact : styles.roomy];
  const content = (
    <>
      <Row gap={space.xs} spread>
        <Text variant="caption" muted style={styles.label}>
          {label}
        </Text>
        {onExplain && <Icon name="information-circle-outline" size={16} color={colors.primary} />}
      </Row>
      <Text variant="total" color={colors.deepest}>
        {value}
      </Text>
      {shownNotes.map((note) => (
        <Text key={note} variant="caption" muted>
          {note}
        </Text>
      ))}
    </>
  );
  if (!onExplain) return <View style={style}>{content}</View>;
  const spoken = [`${label}: ${value}`, ...shownNotes].join(', ');
  return (
    <Touchable accessibilityLabel={t('pace.why.open', { label: spoken })} onPress={onExplain} style={style}>
      {content}
    </Touchable>
  );
}

export function FigureTiles({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.tiles}>{children}</View>;
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { paddingHorizontal: space.md, borderRadius: radii.row, backgroundColor: colors.page },
  roomy: { flexGrow: 1, flexBasis: 132, gap: 2, paddingVertical: space.md },
  compact: { minWidth: 132, paddingVertical: space.xs },
  label: { flexShrink: 1 },
});
