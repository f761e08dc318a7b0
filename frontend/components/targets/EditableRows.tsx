import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button, IconButton, Row } from '@/components/ui';
import { TOUCH_TARGET } from '@/constants/theme';
import { useAgency } from '@/hooks/use-agency';

type Props<Item> = {
  items: Item[];
  onChange: (items: Item[]) => void;
  /** What a new row starts with. */
  blank: Item;
  most: number;
  addLabel: string;
  /** Null for a row that cannot be removed. */
  removeLabel: (index: number) => string | null;
  fields: (item: Item, index: number, change: (item: Item) => void) => ReactNode;
  rowStyle?: StyleProp<ViewStyle>;
};

/** A list in a form, whose rows are changed, removed and added. */
export function EditableRows<Item>({ items, onChange, ...list }: Props<Item>): ReactElement {
  const { canEdit } = useAgency();

  function row(item: Item, index: number): ReactElement {
    const removeLabel = list.removeLabel(index);
    const change = (changed: Item): void =>
      onChange(items.map((each, at) => (at === index ? changed : each)));
    return (
      <Row key={index} style={list.rowStyle}>
        <View style={styles.fields}>{list.fields(item, index, change)}</View>
        <View style={styles.remove}>
          {removeLabel !== null && (
            <IconButton
              icon="trash-outline"
              label={removeLabel}
              disabled={!canEdit}
              onPress={() => onChange(items.filter((_, at) => at !== index))}
            />
          )}
        </View>
      </Row>
    );
  }

  return (
    <>
      {items.map(row)}
      <Button
        variant="outlined"
        icon="add"
        label={list.addLabel}
        disabled={!canEdit || items.length >= list.most}
        onPress={() => onChange([...items, list.blank])}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flex: 1 },
  remove: { width: TOUCH_TARGET },
});
