import { editOf, totalShift, type ProposedTarget } from '@agency/core/targets/table';
import { totalsOf } from '@agency/core/pace/totals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FailureNotice, Row, Text } from '@/components/ui';
import { useAction } from '@/hooks/use-action';
import { useFormat } from '@/hooks/use-format';
import { OldAndNew } from '@/components/ui/OldAndNew';
import type { Plan } from './use-target-table';
import type { Batch } from './use-undo';

type Props = { plan: Plan; changes: ProposedTarget[]; onApplied: (batch: Batch) => void };

/** The agency's total before and after, and the button that makes it so. */
export function ApplyChanges({ plan, changes, onApplied }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const save = useAction('setTargets', { quiet: true });
  const { target: total } = totalsOf(plan.creators, plan.month);

  async function apply(): Promise<void> {
    const outcome = await save.run({ body: { month: plan.month, targets: changes.map(editOf) } });
    if (outcome.ok) onApplied(outcome.data);
  }

  return (
    <>
      <FailureNotice error={save.error} />
      <Row spread wrap>
        <Text variant="label">{t('targets.agencyTotal')}</Text>
        <OldAndNew total from={total} to={(total ?? 0) + totalShift(changes) || null} />
      </Row>
      <Button
        label={t('targets.preview.apply', { number: format.number(changes.length) })}
        disabled={changes.length === 0}
        loading={save.pending}
        onPress={apply}
      />
    </>
  );
}
