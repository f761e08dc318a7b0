import type { Creator } from '@agency/core/roster/api';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { nameOf } from '@/components/pace/pace-look';
import { rowFrame } from '@/components/pace/row-frame';
import { Column, Handle, Icon, Row, Text, Touchable } from '@/components/ui';
import { colors, space } from '@/constants/theme';

type Props = {
  creator: Pick<Creator, 'handle' | 'displayName'>;
  ticked: boolean;
  onToggle: () => void;
  trailing?: ReactNode;
  /** Lines below the name. */
  children?: ReactNode;
};

/** A creator in a list to choose from. */
export function TickRow({ creator, ticked, onToggle, trailing, children }: Props): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={ticked}
      onPress={onToggle}
      style={[rowFrame.plain, styles.row, ticked && rowFrame.selected]}
    >
      <Row gap={space.md}>
        <Icon
          name={ticked ? 'checkbox' : 'square-outline'}
          size={24}
          color={ticked ? colors.primary : colors.outline}
        />
        <Column gap={0} style={styles.name}>
          <Text variant="rowTitle" numberOfLines={1}>
            {nameOf(creator)}
          </Text>
          {nameOf(creator) !== creator.handle && (
            <Handle handle={creator.handle} variant="caption" muted numberOfLines={1} />
          )}
          {children}
        </Column>
        {trailing}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { padding: space.md, marginBottom: space.sm },
  name: { flex: 1 },
});
