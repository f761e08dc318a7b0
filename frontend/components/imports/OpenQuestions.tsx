import type { OpenQuestion } from '@agency/core/imports/api';
import type { Answers } from '@agency/core/imports/leavers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ConfirmButton, FailureNotice, Row, toast } from '@/components/ui';
import { useWrite } from '@/hooks/use-write';
import { answerQuestions } from './endpoints';
import { LeaverQuestions } from './LeaverQuestions';

type Props = { questions: OpenQuestion[] };

/** The questions about leavers that applied imports left unanswered. */
export function OpenQuestions({ questions }: Props): ReactElement {
  const { t } = useTranslation();
  const [answers, setAnswers] = useState<Answers>(new Map());
  const { run, pending, error } = useWrite(answerQuestions, { quiet: true });
  const matches = questions.map(({ creator }) => ({ creatorId: creator.id, row: answers.get(creator.id) }));
  const answered = matches.flatMap(({ creatorId, row }) => (row === undefined ? [] : { creatorId, row }));

  async function save(given: typeof answered): Promise<void> {
    if ((await run({ body: { matches: given } })).ok) toast(t('common.saved'));
  }

  return (
    <Card>
      <LeaverQuestions questions={questions} answers={answers} onChange={setAnswers} />
      {error && <FailureNotice error={error} />}
      <Row wrap>
        <Button
          label={t('common.save')}
          loading={pending}
          disabled={answered.length === 0}
          onPress={() => save(answered)}
        />
        {matches.length - answered.length > 1 && (
          <ConfirmButton
            label={t('imports.ask.noneForRest')}
            variant="text"
            onConfirm={() => save(matches.map(({ creatorId, row = null }) => ({ creatorId, row })))}
          />
        )}
      </Row>
    </Card>
  );
}
