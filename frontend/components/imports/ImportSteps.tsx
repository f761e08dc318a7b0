import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { ColumnsSheet } from './ColumnsSheet';
import { PreviewSheet } from './PreviewSheet';
import { problemText, refusedFileName } from './problem-text';
import type { ImportFlow } from './use-import';

type Props = { flow: ImportFlow };

/** What follows the choice of a file: its refusal, the choice of its columns, or its preview. */
export function ImportSteps({ flow }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { preview, failure, refusedLayout, mapping, setMapping } = flow;

  const problem = failure && (
    <Notice
      tone="red"
      title={refusedFileName(failure)}
      message={problemText(t, format, failure)}
      action={
        refusedLayout
          ? { label: t('imports.columns.check'), onPress: () => setMapping(refusedLayout) }
          : undefined
      }
    />
  );
  const columns = mapping && (
    <ColumnsSheet layout={mapping} onSaved={flow.reread} onClose={() => setMapping(null)} />
  );

  return preview ? (
    <PreviewSheet key={preview.id} preview={preview} flow={flow} problem={problem}>
      {columns}
    </PreviewSheet>
  ) : (
    <>
      {problem}
      {columns}
    </>
  );
}
