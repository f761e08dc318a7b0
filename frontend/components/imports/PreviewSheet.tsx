import { chosenRow, monthsWith } from '@agency/core/imports/answers';
import type { ImportPreview } from '@agency/core/imports/api';
import type { Answers } from '@agency/core/imports/leavers';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, Row, Sheet, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useAgency } from '@/hooks/use-agency';
import { useFormat } from '@/hooks/use-format';
import { useRead } from '@/hooks/use-read';
import { isolate } from '@/utils/bidi';
import { CreatorGroup } from './CreatorGroup';
import { listImports } from './endpoints';
import { ColumnsNotFound, FileNotices } from './FileNotices';
import { ImportProgress } from './ImportProgress';
import { LeaverQuestions } from './LeaverQuestions';
import { LoweredCreators } from './LoweredCreators';
import { MissingCreators } from './MissingCreators';
import { MonthTotals } from './MonthTotals';
import type { ImportFlow } from './use-import';

type Props = {
  preview: ImportPreview;
  flow: ImportFlow;
  /** Why applying failed, shown beside the button. */
  problem: ReactNode;
  children: ReactNode;
};

/** What the files would change. Apply stays in view below it, however long that is. */
export function PreviewSheet({ preview, flow, problem, children }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { canEdit, isOwner } = useAgency();
  const [markLeft, setMarkLeft] = useState<ReadonlySet<string>>(new Set());
  const [answers, setAnswers] = useState<Answers>(new Map());
  const { files, added, renamed, departed, returned, questions } = preview;
  const history = useRead(listImports, undefined, { skip: !isOwner || !flow.applying || files.length === 1 });
  const found = new Set(
    questions.filter((asked) => chosenRow(asked, answers)).map(({ creator }) => creator.id),
  );
  const missing = preview.missing.filter(({ id }) => !found.has(id));

  function apply(): Promise<void> {
    const matches = [...answers].map(([creatorId, row]) => ({ creatorId, row }));
    return flow.apply({ markLeft: [...markLeft], matches });
  }

  const footer = (
    <>
      {problem}
      <ImportProgress progress={history.data?.imports.find(({ id }) => id === preview.id)?.progress} />
      <Row wrap>
        <Button
          label={t('common.cancel')}
          variant="outlined"
          disabled={flow.applying}
          onPress={flow.cancel}
        />
        <Button
          label={t('imports.apply')}
          icon="checkmark"
          loading={flow.applying}
          disabled={!canEdit}
          onPress={apply}
          style={styles.grow}
        />
      </Row>
    </>
  );

  return (
    <Sheet
      title={t('imports.preview')}
      dirty={markLeft.size + answers.size > 0 && !flow.applying}
      onClose={flow.cancel}
      footer={footer}
    >
      <Column gap={space.xs}>
        <Row spread wrap>
          <Text variant="rowTitle">
            {t('imports.period', {
              from: format.day(preview.from),
              through: format.fullDay(preview.through),
            })}
          </Text>
          <Text>{t('imports.creators', { count: preview.creators })}</Text>
        </Row>
        <Text variant="caption" numberOfLines={2}>
          {files.map(({ name }) => isolate(name)).join(' · ')}
        </Text>
        {!isOwner && <Text muted>{t('imports.deputyHelp')}</Text>}
      </Column>
      <FileNotices preview={preview} />
      <MonthTotals months={monthsWith(preview, answers)} />
      <LoweredCreators {...preview.lowered} />
      <LeaverQuestions questions={questions} answers={answers} onChange={setAnswers} />
      <CreatorGroup kind="added" {...added} />
      <CreatorGroup
        kind="renamed"
        count={renamed.count}
        handles={renamed.handles.map(({ from, to }) => `${from} → @${to}`)}
      />
      <CreatorGroup kind="returned" {...returned} />
      <CreatorGroup kind="departed" {...departed} />
      {missing.length > 0 && <MissingCreators creators={missing} chosen={markLeft} onChange={setMarkLeft} />}
      <ColumnsNotFound files={files} onCheck={isOwner && !flow.applying ? flow.setMapping : undefined} />
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});
