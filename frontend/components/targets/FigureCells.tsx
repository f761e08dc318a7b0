import type { TargetMeasure } from '@agency/core/targets/measures';
import type { TargetRow } from '@agency/core/targets/table';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { cells, type ShownColumns } from './table-layout';
import { useTargetWording } from './wording';

type CellProps = { value: string; note?: string | null; strong: boolean };

function NumberCell({ value, note, strong }: CellProps): ReactElement {
  return (
    <View role="cell" style={cells.number}>
      <Text variant={strong ? 'strong' : 'body'} align="end" numberOfLines={1}>
        {value}
      </Text>
      {note ? (
        <Text variant="caption" align="end" numberOfLines={1}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

type Props = {
  figures: Pick<TargetRow, 'lastTarget' | 'lastResult' | 'diamonds' | 'requiredDaily'>;
  growth: number | null;
  /** The share of the target earned, as printed. */
  reached: string | null;
  columns: ShownColumns;
  strong?: boolean;
  /** What a target's cell holds. */
  children: (measure: TargetMeasure) => ReactNode;
};

/** The columns between name and pace, for a creator or for the total. */
export function FigureCells({
  figures,
  growth,
  reached,
  columns,
  strong = false,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormat();
  const wording = useTargetWording();
  const shown = columns.figures;
  return (
    <>
      {shown.includes('lastTarget') && <NumberCell strong={strong} value={number(figures.lastTarget)} />}
      {shown.includes('lastResult') && <NumberCell strong={strong} value={number(figures.lastResult)} />}
      {columns.measures.map((measure) => (
        <View key={measure} role="cell" style={cells[measure]}>
          {children(measure)}
        </View>
      ))}
      {shown.includes('growth') && <NumberCell strong={strong} value={wording.growth(growth)} />}
      {shown.includes('diamonds') && (
        <NumberCell
          strong={strong}
          value={number(figures.diamonds)}
          note={reached && t('pace.percentReached', { percent: reached })}
        />
      )}
      {shown.includes('requiredDaily') && (
        <NumberCell strong={strong} value={number(figures.requiredDaily)} />
      )}
    </>
  );
}
