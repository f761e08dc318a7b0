import { isAhead } from '@agency/core/pace/display';
import type { Batch } from '@agency/core/targets/api';
import { editFor, totalAfter, type Proposal } from '@agency/core/targets/proposals';
import type { RuleSet } from '@agency/core/targets/rules';
import { sumOf } from '@agency/core/targets/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FailureNotice, Row, Text, toast } from '@/components/ui';
import { OldAndNew } from '@/components/ui/OldAndNew';
import { useRead } from '@/hooks/use-read';
import { useWrite } from '@/hooks/use-write';
import { getTargetSettings, setTargets, updateTargetSettings } from './endpoints';
import type { MonthTable } from './use-target-table';

type Props = {
  table: MonthTable;
  changes: Proposal[];
  /** Rules to repeat every month. A month ahead gets the changes from them when it starts. */
  repeated?: RuleSet | undefined;
  onApplied: (batch: Batch) => void;
  onClose: () => void;
};

/** The agency's total before and after, and the button that makes it so. */
export function ApplyChanges({ table, changes, repeated, onApplied, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const saveTargets = useWrite(setTargets, { quiet: true });
  const saveRule = useWrite(updateTargetSettings, { quiet: true });
  const settings = useRead(getTargetSettings, undefined, { skip: !repeated });
  const standing = settings.data?.standingRule;
  const edits = repeated && isAhead(table) ? [] : changes;

  async function apply(): Promise<void> {
    if (edits.length > 0) {
      const outcome = await saveTargets.run({ body: { month: table.month, targets: edits.map(editFor) } });
      if (!outcome.ok) return;
      onApplied(outcome.data);
    }
    if (repeated) {
      const body = { standingRule: { ...standing, ...repeated }, was: { standingRule: standing } };
      if (!(await saveRule.run({ body })).ok) return;
      if (edits.length === 0) toast(t('common.saved'));
    }
    onClose();
  }

  return (
    <>
      <FailureNotice error={saveTargets.error ?? saveRule.error ?? settings.error} />
      <Row spread wrap>
        <Text variant="label">{t('targets.agencyTotal')}</Text>
        <OldAndNew total from={sumOf(table.creators, 'target')} to={totalAfter(table.creators, changes)} />
      </Row>
      <Button
        label={
          repeated && edits.length === 0
            ? t('targets.standing.save')
            : t('targets.preview.apply', { count: edits.length })
        }
        disabled={repeated ? !standing : edits.length === 0}
        loading={saveTargets.pending || saveRule.pending}
        onPress={apply}
      />
    </>
  );
}
