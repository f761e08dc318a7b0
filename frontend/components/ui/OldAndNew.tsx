import type { ReactElement } from 'react';
import { Icon, Row, Text } from '@/components/ui';
import { colors, space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';

type Props = { from: number | null; to: number | null; total?: boolean };

export function OldAndNew({ from, to, total = false }: Props): ReactElement {
  const format = useFormat();
  return (
    <Row gap={space.xs} wrap={total}>
      <Text muted>{format.number(from)}</Text>
      <Icon name="arrow-forward" size={14} color={colors.muted} />
      <Text variant={total ? 'total' : 'strong'}>{format.number(to)}</Text>
    </Row>
  );
}
