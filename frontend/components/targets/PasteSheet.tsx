import type { SheetPreview, SheetProblem } from '@agency/core/targets/api';
import { previewEdits } from '@agency/core/targets/table';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Column, FailureNotice, Row, Segmented, Sheet, Text, TextField } from '@/components/ui';
import { colors, space } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { useFormat } from '@/hooks/use-format';
import { pickFiles } from '@/services/files';
import { leftToRight } from '@/utils/bidi';
import { ApplyChanges } from './ApplyChanges';
import { ChangeList, PreviewList } from './ChangeList';
import type { Plan } from './use-target-table';
import type { Batch } from './use-undo';
import { useTargetWording } from './wording';

function ProblemRow({ row, handle, value, problem }: SheetProblem): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useTargetWording();
  const cause =
    problem === 'unreadable' || problem === 'too_large'
      ? wording.problem(problem)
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
  plan: Plan;
  /** Rows to start with. */
  pasted: string;
  onApplied: (batch: Batch) => void;
  onClose: () => void;
};

/** Targets from pasted rows or a file: first the list, then what it would change and what it leaves out. */
export function PasteSheet({ plan, pasted, onApplied, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const paste = useAction('previewPastedTargets', { quiet: true });
  const upload = useAction('previewTargetFile', { quiet: true });
  const [text, setText] = useState(pasted);
  const [preview, setPreview] = useState<SheetPreview>();
  const [part, setPart] = useState<'changes' | 'leftOut'>('changes');
  const query = { month: plan.month, locale: format.language };
  const failure = paste.error ?? upload.error;
  const sheet = { title: t('targets.fromSheet'), onClose, dirty: text.trim() !== '' };

  function show(read: SheetPreview): void {
    setPreview(read);
    setPart(read.problems.length > 0 ? 'leftOut' : 'changes');
  }

  async function readText(): Promise<void> {
    upload.reset();
    const outcome = await paste.run({ query, body: { text } });
    if (outcome.ok) show(outcome.data);
  }

  async function readFile(): Promise<void> {
    const files = await pickFiles();
    if (files.length === 0) return;
    paste.reset();
    const outcome = await upload.run({ query, files });
    if (outcome.ok) show(outcome.data);
  }

  if (!preview) {
    return (
      <Sheet
        {...sheet}
        footer={
          <Button
            label={t('targets.sheet.check')}
            disabled={!sheet.dirty}
            loading={paste.pending}
            onPress={readText}
          />
        }
      >
        <FailureNotice error={failure} />
        <TextField
          multiline
          ltr
          label={t('targets.sheet.paste')}
          help={t('targets.sheet.help')}
          placeholder={plan.creators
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

  const changes = previewEdits(plan.creators, preview.targets);
  const counts = { changes: changes.length, leftOut: preview.problems.length };
  const header = (
    <Column gap={space.xs} style={styles.header}>
      <Row spread>
        <Text muted>{format.month(plan.month)}</Text>
        <Button compact variant="text" label={t('common.back')} onPress={() => setPreview(undefined)} />
      </Row>
      {counts.leftOut > 0 && (
        <Segmented
          label={t('targets.sheet.check')}
          value={part}
          onChange={setPart}
          options={(['changes', 'leftOut'] as const).map((value) => ({
            value,
            label: t(`targets.sheet.${value}`, { number: format.number(counts[value]) }),
          }))}
        />
      )}
    </Column>
  );
  return (
    <Sheet {...sheet} fill footer={<ApplyChanges plan={plan} changes={changes} onApplied={onApplied} />}>
      {part === 'changes' ? (
        <ChangeList changes={changes} header={header} />
      ) : (
        <PreviewList
          header={header}
          data={preview.problems}
          renderItem={({ item }) => <ProblemRow {...item} />}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pasted: { height: 180 },
  header: { paddingBottom: space.md },
  problem: { paddingVertical: space.sm, borderTopWidth: 1, borderColor: colors.rule },
});
