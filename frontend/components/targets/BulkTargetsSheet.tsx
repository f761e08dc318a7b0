import type { Creator } from '@agency/core/roster/api';
import type { Month } from '@agency/core/calendar/dates';
import { previewRule } from '@agency/core/targets/table';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, QueryState, Sheet, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useAgency } from '@/hooks/use-agency';
import { useFormat } from '@/hooks/use-format';
import { ApplyChanges } from './ApplyChanges';
import { ChangeList } from './ChangeList';
import { BLANK_RULE, RuleForm, ruleOf } from './RuleForm';
import { useTargetTable } from './use-target-table';
import { useUndo, type Batch } from './use-undo';

type Props = {
  creators: readonly Creator[];
  month: Month;
  onClose: () => void;
  /** For a screen that offers the undo itself. */
  onApplied?: (batch: Batch) => void;
};

/** Gives many creators a target by one rule, and shows the outcome while the rule is typed. */
export function BulkTargetsSheet({ creators, month, onClose, onApplied }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { tierFloors } = useAgency().agency;
  const { announce } = useUndo();
  const plan = useTargetTable(month);
  const [fields, setFields] = useState(BLANK_RULE);

  const rowOf = new Map(plan.data?.creators.map((row) => [row.id, row]));
  const rows = creators.flatMap(({ id }) => rowOf.get(id) ?? []);
  const rule = ruleOf(fields, format.language);
  const preview = rule && previewRule(rows, rule, tierFloors);
  const usesResult = fields.kind === 'last_result' || fields.kind === 'next_tier';
  const notes = [
    ...(usesResult && rows.some((row) => row.estimated) ? [t('targets.rule.estimated')] : []),
    ...[...(preview?.skipped ?? [])].map(([reason, number]) =>
      t(`targets.skipped.${reason}`, { number: format.number(number) }),
    ),
  ];

  function finish(batch: Batch): void {
    (onApplied ?? announce)(batch);
    onClose();
  }

  return (
    <Sheet
      fill
      title={t('targets.byRule')}
      onClose={onClose}
      dirty={fields.percent + fields.minimum + fields.amount !== ''}
      footer={
        plan.data && <ApplyChanges plan={plan.data} changes={preview?.changes ?? []} onApplied={finish} />
      }
    >
      {plan.data ? (
        <ChangeList
          changes={preview && preview.changes}
          header={
            <Column gap={space.sm} style={styles.form}>
              <Text muted>
                {t('targets.rule.scope', { month: format.month(month), number: format.number(rows.length) })}
              </Text>
              <RuleForm fields={fields} onChange={setFields} />
              {notes.map((note) => (
                <Text key={note} variant="caption">
                  {note}
                </Text>
              ))}
            </Column>
          }
        />
      ) : (
        <QueryState query={plan} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { paddingBottom: space.md },
});
