import { importsApi } from '@agency/core/imports/api';
import { missingFields, type Layout } from '@agency/core/imports/columns';
import { EXPORT_FIELDS, REQUIRED_FIELDS, type ExportField } from '@agency/core/imports/vocabulary';
import { columnLetter } from '@agency/core/text/table';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, FailureNotice, Select, Sheet, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useWrite } from '@/hooks/use-write';
import { injectMutation } from '@/store/endpoints';
import { isolate } from '@/utils/bidi';

const NO_COLUMN = '-1';
const saveColumnChoices = injectMutation(importsApi, 'saveColumnChoices');

type Props = { layout: Layout; onSaved: () => void; onClose: () => void };

/** The owner says which of a file's columns holds each field. */
export function ColumnsSheet({ layout, onSaved, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const save = useWrite(saveColumnChoices, { quiet: true });
  const [fields, setFields] = useState(layout.fields);
  const { headers, sampleRows } = layout;
  const missing = missingFields(fields);

  const samplesOf = (column: number): string =>
    [...new Set(sampleRows.flatMap((row) => row[column] || []))].map(isolate).join(' · ');
  // Choices are remembered by header, so a column without one of its own cannot be chosen.
  const columns = headers.flatMap((header, column) =>
    header !== '' && headers.indexOf(header) === column
      ? [
          {
            value: String(column),
            label: `${columnLetter(column)} · ${isolate(header)}`,
            help: samplesOf(column),
          },
        ]
      : [],
  );

  function place(field: ExportField, chosen: number): void {
    setFields(fields.map((held, column) => (column === chosen ? field : held === field ? null : held)));
  }

  async function submit(): Promise<void> {
    if ((await save.run({ body: { headers, fields } })).ok) onSaved();
  }

  return (
    <Sheet
      title={t('files.columns.title')}
      dirty={fields !== layout.fields}
      onClose={onClose}
      footer={
        <Button
          label={t('common.continue')}
          loading={save.pending}
          disabled={missing.length > 0}
          onPress={submit}
        />
      }
    >
      <Text muted>{t('files.columns.help')}</Text>
      <FailureNotice error={save.error} />
      {EXPORT_FIELDS.map((field) => {
        const column = fields.indexOf(field);
        const none = REQUIRED_FIELDS.includes(field)
          ? []
          : [{ value: NO_COLUMN, label: t('files.columns.none') }];
        return (
          <Column key={field} gap={space.xs}>
            <Select
              label={t(`files.field.${field}`)}
              value={String(column)}
              options={[...none, ...columns]}
              error={missing.includes(field) ? t('form.required') : undefined}
              onChange={(value) => place(field, Number(value))}
            />
            {column >= 0 && (
              <Text variant="caption" numberOfLines={1}>
                {samplesOf(column)}
              </Text>
            )}
          </Column>
        );
      })}
    </Sheet>
  );
}
