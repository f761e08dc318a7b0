import { chosenRow } from '@agency/core/imports/answers';
import type { OpenQuestion } from '@agency/core/imports/api';
import type { Answers } from '@agency/core/imports/leavers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Select, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { nameOf } from './name-of';
import { PreviewSection } from './PreviewSection';
import { ShortList } from './ShortList';

type Props = { questions: OpenQuestion[]; answers: Answers; onChange: (answers: Answers) => void };

/** Asks which leaver's row, if any, belongs to each creator who has just gone missing. */
export function LeaverQuestions({ questions, answers, onChange }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (questions.length === 0) return null;

  const withDiamonds = (name: string, count: number | null): string =>
    count === null ? name : `${name} · ${t('imports.diamonds', { count })}`;

  return (
    <PreviewSection title={t('imports.ask.title')} tone="violet">
      <Column gap={space.md}>
        <Text muted>{t('imports.ask.help')}</Text>
        <ShortList items={questions}>
          {(question) => (
            <Select
              key={question.creator.id}
              label={withDiamonds(nameOf(question.creator), question.diamonds)}
              value={chosenRow(question, answers)}
              options={[
                ...question.rows.map(({ key, row, handle, diamonds, liveMinutes }) => ({
                  value: key,
                  label: withDiamonds(nameOf({ handle, displayName: t('imports.ask.noName') }), diamonds),
                  help: t('imports.ask.row', { row, hours: format.hours(liveMinutes) }),
                })),
                { value: null, label: t('imports.ask.none') },
              ]}
              onChange={(row) => onChange(new Map(answers).set(question.creator.id, row))}
            />
          )}
        </ShortList>
      </Column>
    </PreviewSection>
  );
}
