import type { Month } from '@agency/core/calendar/dates';
import { isAhead } from '@agency/core/pace/display';
import type { Creator } from '@agency/core/roster/api';
import { naturalSort, sortRoster } from '@agency/core/roster/sort';
import type { Batch } from '@agency/core/targets/api';
import { previewRules, previewStandingRules } from '@agency/core/targets/proposals';
import { absenceOf, isTierRule } from '@agency/core/targets/rules';
import type { TargetRow } from '@agency/core/targets/table';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState, Sheet, Text } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useFormat } from '@/hooks/use-format';
import { ApplyChanges } from './ApplyChanges';
import { ChangeList, SkippedNotes } from './ChangeList';
import { BLANK_RULE, rulesOf, type RuleFields } from './rule-fields';
import { RuleForm } from './RuleForm';
import { useTargetTable } from './use-target-table';
import { useUndo } from './use-undo';

const TYPED = ['percent', 'minimum', 'amount', 'above', 'joiners'] as const;

type Props = {
  /** Everyone, when left out. */
  creators?: readonly Creator[];
  month: Month;
  /** Opens the sheet on a standing rule. */
  standing?: RuleFields;
  onClose: () => void;
  /** For a screen that offers the undo itself. */
  onApplied?: (batch: Batch) => void;
};

/** Gives many creators a target by one rule, and shows the outcome while the rule is typed. */
export function BulkTargetsSheet({ creators, month, standing, onClose, onApplied }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { tierFloors } = useAgency().agency;
  const { announce } = useUndo();
  const reading = useTargetTable(month);
  const opened = standing ?? BLANK_RULE;
  const [fields, setFields] = useState(opened);

  const table = reading.data;
  const everyone = table?.creators ?? [];
  const rowOf = new Map(everyone.map((row) => [row.id, row]));
  const rows =
    creators?.flatMap(({ id }) => rowOf.get(id) ?? []) ?? sortRoster(everyone, naturalSort('lastMonth'));
  const present = (some: readonly TargetRow[]): number => some.filter((row) => !absenceOf(row)).length;
  const mayRepeat = fields.repeat || present(rows) === present(everyone);
  const rules = rulesOf(fields, format.locale);
  const previewOf = fields.repeat && table && isAhead(table) ? previewStandingRules : previewRules;
  const preview = rules && previewOf(rows, rules, { month, tierFloors });
  const usesResult = Object.values(rules ?? {}).some(
    ({ kind, above }) => kind === 'last_result' || isTierRule(kind) || above !== undefined,
  );

  return (
    <Sheet
      fill
      title={t(standing ? 'targets.standing.title' : 'targets.byRule')}
      onClose={onClose}
      dirty={TYPED.some((name) => fields[name] !== opened[name])}
      footer={
        table && (
          <ApplyChanges
            table={table}
            changes={preview?.changes ?? []}
            repeated={fields.repeat ? rules : undefined}
            onApplied={onApplied ?? announce}
            onClose={onClose}
          />
        )
      }
    >
      {table ? (
        <ChangeList changes={preview?.changes}>
          <Text muted>{t('targets.rule.scope', { month: format.month(month), count: rows.length })}</Text>
          <RuleForm
            fields={fields}
            repeats={standing ? 'always' : mayRepeat ? 'optionally' : 'never'}
            onChange={setFields}
          />
          {usesResult && rows.some((row) => row.estimated) && (
            <Text variant="caption">{t('targets.rule.estimated')}</Text>
          )}
          {preview && <SkippedNotes skipped={preview.skipped} />}
        </ChangeList>
      ) : (
        <QueryState query={reading} />
      )}
    </Sheet>
  );
}
