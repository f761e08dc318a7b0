import { targetsOf } from '@agency/core/targets/edits';
import { TARGET_MEASURES } from '@agency/core/targets/measures';
import type { Preview, Proposal } from '@agency/core/targets/proposals';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { nameOf } from '@/components/pace/pace-look';
import { Column, Row, Text } from '@/components/ui';
import { colors, space } from '@/constants/theme';
import { OldAndNew } from '@/components/ui/OldAndNew';
import { leftToRight } from '@/utils/bidi';

type ListProps<Item> = Pick<FlatListProps<Item>, 'data' | 'renderItem' | 'ListEmptyComponent'> & {
  children: ReactNode;
};

/** A sheet's form and its rows, in one scroll view. */
export function PreviewList<Item>({ children, ...list }: ListProps<Item>): ReactElement {
  return (
    <FlatList
      {...list}
      ListHeaderComponent={
        <Column gap={space.sm} style={styles.header}>
          {children}
        </Column>
      }
      keyboardShouldPersistTaps="handled"
      windowSize={5}
      style={styles.list}
    />
  );
}

type Props = { changes: Proposal[] | undefined; children: ReactNode };

/** Each creator's old and new target. There are no `changes` until the form is filled in. */
export function ChangeList({ changes, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <PreviewList
      data={changes}
      ListEmptyComponent={changes && <Text muted>{t('targets.preview.nothing')}</Text>}
      renderItem={({ item: { row, targets } }) => (
        <Row spread style={styles.row}>
          <Text numberOfLines={1} style={styles.handle}>
            {leftToRight(row.handle ? `@${row.handle}` : nameOf(row))}
          </Text>
          <View style={styles.values}>
            {TARGET_MEASURES.map(
              (measure) =>
                targets[measure] !== undefined && (
                  <Row key={measure} gap={space.sm}>
                    {measure !== 'diamonds' && <Text variant="caption">{t(`targets.unit.${measure}`)}</Text>}
                    <OldAndNew from={targetsOf(row)[measure]} to={targets[measure]} />
                  </Row>
                ),
            )}
          </View>
        </Row>
      )}
    >
      {children}
    </PreviewList>
  );
}

/** Says how many creators a preview passes over, and why. */
export function SkippedNotes({ skipped }: Pick<Preview, 'skipped'>): ReactElement[] {
  const { t } = useTranslation();
  return [...skipped].map(([reason, count]) => (
    <Text key={reason} variant="caption">
      {t('targets.skipped.line', { count, reason: t(`targets.skipped.${reason}`) })}
    </Text>
  ));
}

const styles = StyleSheet.create({
  list: { flex: 1, marginBottom: -20 },
  header: { paddingBottom: space.md },
  row: { minHeight: 36, paddingVertical: space.xs, borderTopWidth: 1, borderColor: colors.rule },
  handle: { flex: 1 },
  values: { alignItems: 'flex-end' },
});
