import type { ColumnChoice, SheetColumns } from '@agency/core/targets/api';
import { TARGET_MEASURES } from '@agency/core/targets/measures';
import { columnLetter } from '@agency/core/text/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Select, Text } from '@/components/ui';
import { isolate } from '@/utils/bidi';

const ROLES = ['handle', ...TARGET_MEASURES, 'level'] as const;

export function isComplete(choice: ColumnChoice): boolean {
  return choice.handle !== undefined && Object.keys(choice).length > 1;
}

function nameOf({ column, title, example }: SheetColumns['offered'][number]): string {
  return isolate(`${columnLetter(column)} · ${title || example}`);
}

/** Says where each kind of target was read from. */
export function ColumnsRead({ columns: { offered, choice } }: { columns: SheetColumns }): ReactElement[] {
  const { t } = useTranslation();
  return ROLES.slice(1).flatMap((role) => {
    const source = offered.find(({ column }) => column === choice[role]);
    return source ? (
      <Text key={role} variant="caption">{`${t(`targets.measure.${role}`)}: ${nameOf(source)}`}</Text>
    ) : (
      []
    );
  });
}

type Props = { columns: SheetColumns; onChange: (columns: SheetColumns) => void };

/** Asks which column is which. A column has one role, so choosing it takes it from any other. */
export function ColumnQuestion({ columns, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const options = [
    { value: null, label: t('targets.sheet.noColumn') },
    ...columns.offered.map((each) => ({
      value: each.column,
      label: nameOf(each),
      help: each.title && each.example,
    })),
  ];

  function choose(role: keyof ColumnChoice, chosen: number | null): void {
    const others = Object.entries(columns.choice).filter(
      ([other, column]) => other !== role && column !== chosen,
    );
    onChange({
      ...columns,
      choice: Object.fromEntries(chosen === null ? others : [...others, [role, chosen]]),
    });
  }

  return (
    <>
      <Text>{t('targets.sheet.question')}</Text>
      {ROLES.map((role) => (
        <Select
          key={role}
          label={t(`targets.measure.${role}`)}
          value={columns.choice[role] ?? null}
          options={options}
          onChange={(column) => choose(role, column)}
        />
      ))}
    </>
  );
}
