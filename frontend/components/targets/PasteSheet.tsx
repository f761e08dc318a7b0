import { sheetColumns, type Batch, type SheetColumns, type SheetPreview } from '@agency/core/targets/api';
import type { TargetMeasure } from '@agency/core/targets/measures';
import { previewEdits } from '@agency/core/targets/proposals';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, FailureNotice, Sheet, Text, TextField } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useWrite } from '@/hooks/use-write';
import type { Failure } from '@/services/failure';
import { pickFiles, type PickedFile } from '@/services/files';
import { ApplyChanges } from './ApplyChanges';
import { ColumnQuestion, isComplete } from './ColumnQuestion';
import { previewPastedTargets, previewTargetFile } from './endpoints';
import { SheetOutcome } from './SheetOutcome';
import type { MonthTable } from './use-target-table';

/** The list is `files` if it was uploaded, and otherwise the pasted text. */
interface Stage {
  files?: PickedFile[] | undefined;
  question?: SheetColumns | undefined;
  preview?: SheetPreview;
  failure?: Failure;
}

type Props = {
  table: MonthTable;
  /** Rows to start with, and the measure of the cell that they were pasted into. */
  pasted?: string;
  untitled?: TargetMeasure;
  onApplied: (batch: Batch) => void;
  onClose: () => void;
};

/** Targets from pasted rows or a file: the list, if need be a question about its columns, and what it would change. */
export function PasteSheet({ table, pasted = '', untitled, onApplied, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const paste = useWrite(previewPastedTargets, { quiet: true });
  const upload = useWrite(previewTargetFile, { quiet: true });
  const [text, setText] = useState(pasted);
  const [stage, setStage] = useState<Stage>({});
  const { question, preview, failure } = stage;
  const hasText = text.trim() !== '';
  const sheet = { title: t('targets.fromSheet'), onClose, dirty: hasText };

  async function read({ files, question: answer }: Stage): Promise<void> {
    const query = {
      month: table.month,
      locale: format.locale,
      untitled,
      sheet: answer?.sheet,
      ...answer?.choice,
    };
    const outcome = await (files ? upload.run({ query, files }) : paste.run({ query, body: { text } }));
    if (outcome.ok) {
      return setStage({
        files,
        ...(outcome.data.unsure ? { question: outcome.data.columns } : { preview: outcome.data }),
      });
    }
    const asked = sheetColumns.safeParse(outcome.error.details).data;
    const canAnswer = asked && asked.offered.length > 1;
    setStage(canAnswer ? { files, question: asked } : { files, question: answer, failure: outcome.error });
  }

  async function readFile(): Promise<void> {
    const files = await pickFiles();
    if (files.length > 0) await read({ files });
  }

  if (preview) {
    const changes = previewEdits(table.creators, preview.targets);
    return (
      <Sheet {...sheet} fill footer={<ApplyChanges {...{ table, changes, onApplied, onClose }} />}>
        <SheetOutcome
          month={table.month}
          preview={preview}
          changes={changes}
          onBack={() => setStage({})}
          onChooseColumns={() => setStage({ files: stage.files, question: preview.columns })}
        />
      </Sheet>
    );
  }

  const footer = (
    <>
      <FailureNotice error={failure} />
      <Button
        label={t('targets.sheet.check')}
        disabled={question ? !isComplete(question.choice) : !hasText}
        loading={paste.pending || (!!question && upload.pending)}
        onPress={() => read(question ? stage : {})}
      />
    </>
  );
  if (question) {
    return (
      <Sheet {...sheet} footer={footer}>
        <ColumnQuestion
          columns={question}
          onChange={(columns) => setStage({ ...stage, question: columns })}
        />
        <Button variant="text" label={t('common.back')} onPress={() => setStage({})} />
      </Sheet>
    );
  }
  return (
    <Sheet {...sheet} footer={footer}>
      <TextField
        multiline
        ltr
        label={t('targets.sheet.paste')}
        help={t('targets.sheet.help')}
        placeholder={table.creators
          .filter(({ handle }) => handle)
          .slice(0, 2)
          .map(({ handle }, index) => `${handle}\t${format.number(30_000 * (index + 1))}`)
          .join('\n')}
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
        style={styles.pasted}
      />
      <Button
        variant="outlined"
        icon="cloud-upload-outline"
        label={t('targets.sheet.upload')}
        loading={upload.pending}
        onPress={readFile}
      />
      <Text variant="caption">{t('targets.sheet.uploadHelp')}</Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pasted: { height: 180 },
});
