import type { ImportPreview } from '@agency/core/imports/api';
import type { Layout } from '@agency/core/imports/columns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { isolate } from '@/utils/bidi';

/** Says when a file is outdated, or was exported before its last day had ended. */
export function FileNotices({ preview }: { preview: ImportPreview }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const older = preview.files.filter((file) => file.older).map(({ name }) => isolate(name));
  return (
    <>
      {older.length > 0 && (
        <Notice
          tone="amber"
          title={preview.files.length > 1 ? older.join(' · ') : undefined}
          message={t('imports.older')}
        />
      )}
      {preview.dayEndsAt !== null && (
        <Notice
          tone="blue"
          icon="time-outline"
          title={t('imports.dayNotOver', { day: format.day(preview.through) })}
          message={t('imports.dayEnds', { time: format.timeOfDay(preview.dayEndsAt) })}
        />
      )}
    </>
  );
}

type ColumnsProps = { files: ImportPreview['files']; onCheck?: (layout: Layout) => void };

/** Names each optional column that was not found, and lets the owner point it out. */
export function ColumnsNotFound({ files, onCheck }: ColumnsProps): ReactElement | null {
  const { t } = useTranslation();
  const fields = [...new Set(files.flatMap((file) => file.columnsNotFound))];
  const checked = files.find((file) => file.columnsNotFound.length > 0) ?? files[0];
  const check = onCheck &&
    checked && { label: t('imports.columns.check'), onPress: () => onCheck(checked.layout) };
  if (fields.length === 0) return check ? <Button variant="text" compact {...check} /> : null;
  return (
    <Notice
      tone={fields.includes('liveDuration') || fields.includes('liveDays') ? 'amber' : 'grey'}
      title={t('imports.columns.notFound')}
      message={fields.map((field) => t(`files.field.${field}`)).join(' · ')}
      action={check}
    />
  );
}
