import type { ProposedTarget } from '@agency/core/targets/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { Handle, Row, Text } from '@/components/ui';
import { colors } from '@/constants/theme';
import { OldAndNew } from '@/components/ui/OldAndNew';

type ListProps<Item> = Pick<FlatListProps<Item>, 'data' | 'renderItem' | 'ListEmptyComponent'> & {
  header: ReactElement;
};

/** A sheet's form and its rows, in one scroll view. */
export function PreviewList<Item>({ header, ...list }: ListProps<Item>): ReactElement {
  return (
    <FlatList
      {...list}
      ListHeaderComponent={header}
      keyboardShouldPersistTaps="handled"
      windowSize={5}
      style={styles.list}
    />
  );
}

type Props = { changes: ProposedTarget[] | null; header: ReactElement };

/** Each creator's old and new target. `null` is a form that is not yet filled in. */
export function ChangeList({ changes, header }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <PreviewList
      header={header}
      data={changes}
      ListEmptyComponent={changes && <Text muted>{t('targets.preview.nothing')}</Text>}
      renderItem={({ item: { row, target } }) => (
        <Row spread style={styles.row}>
          <Handle handle={row.handle} numberOfLines={1} style={styles.handle} />
          <OldAndNew from={row.target} to={target} />
        </Row>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginBottom: -20 },
  row: { minHeight: 36, borderTopWidth: 1, borderColor: colors.rule },
  handle: { flex: 1 },
});
