import type { Month } from '@agency/core/calendar/dates';
import type { SheetPreview, SheetProblem } from '@agency/core/targets/api';
import type { Proposal } from '@agency/core/targets/proposals';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Row, Segmented, Text } from '@/components/ui';
import { colors, space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { leftToRight } from '@/utils/bidi';
import { ChangeList, PreviewList } from './ChangeList';
import { ColumnsRead } from './ColumnQuestion';
import { useTargetWording } from './wording';

function ProblemRow({ row, handle, value, problem, measure }: SheetProblem): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useTargetWording();
  const cause =
    problem === 'unreadable' || problem === 'too_large'
      ? wording.problem(problem, measure)
      : t(`targets.sheet.${problem}`);
  return (
    <View style={styles.problem}>
      <Row spread>
        <Text variant="strong">{leftToRight(handle)}</Text>
        <Text>{leftToRight(value)}</Text>
      </Row>
      <Text variant="caption" tone="red">
        {t('targets.sheet.row', { row: format.number(row), problem: cause })}
      </Text>
    </View>
  );
}

type Props = {
  month: Month;
  preview: SheetPreview;
  changes: Proposal[];
  onBack: () => void;
  onChooseColumns: () => void;
};

/** What a list would change, and the rows that it leaves out. Those come first. */
export function SheetOutcome({ month, preview, changes, onBack, onChooseColumns }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const counts = { changes: changes.length, leftOut: preview.problems.length };
  const [part, setPart] = useState<keyof typeof counts>(counts.leftOut > 0 ? 'leftOut' : 'changes');
  const header = (
    <>
      <Row spread wrap gap={0}>
        <Text muted>{format.month(month)}</Text>
        <Row gap={0}>
          <Button compact variant="text" label={t('targets.sheet.columns')} onPress={onChooseColumns} />
          <Button compact variant="text" label={t('common.back')} onPress={onBack} />
        </Row>
      </Row>
      <View>
        <ColumnsRead columns={preview.columns} />
      </View>
      {counts.leftOut > 0 && (
        <Segmented
          label={t('targets.sheet.check')}
          value={part}
          onChange={setPart}
          options={(['changes', 'leftOut'] as const).map((value) => ({
            value,
            label: t(`targets.sheet.${value}`, { count: counts[value] }),
          }))}
        />
      )}
    </>
  );
  if (part === 'changes') return <ChangeList changes={changes}>{header}</ChangeList>;
  return (
    <PreviewList data={preview.problems} renderItem={({ item }) => <ProblemRow {...item} />}>
      {header}
    </PreviewList>
  );
}

const styles = StyleSheet.create({
  problem: { paddingVertical: space.sm, borderTopWidth: 1, borderColor: colors.rule },
});
