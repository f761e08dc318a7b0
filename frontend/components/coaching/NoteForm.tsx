import { NOTE_LIMITS, noteContent, type NoteContent } from '@agency/core/coaching/api';
import { day } from '@agency/core/contract/fields';
import type { Edits } from '@agency/core/contract/edits';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, DateField, SaveButton, Screen, TextField } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useSavingForm } from '@/hooks/use-saving-form';
import type { Outcome } from '@/services/failure';
import { goBack } from '@/utils/go-back';
import { useCreatorName } from './use-creator-name';

type Props = {
  title: string;
  creatorId: string;
  stored: NoteContent;
  save: (sent: { body: NoteContent; edits: Edits<NoteContent> }) => Promise<Outcome<unknown>>;
  /** Drawn below the fields. `leave` closes the form without asking. */
  below?: (leave: () => void) => ReactNode;
};

/** Latin, Arabic and Chinese keyboards each have commas of their own. */
function topicsIn(typed: string): string[] {
  const topics = typed.split(/[,،，、]/).map((topic) => topic.trim());
  return [...new Set(topics.filter(Boolean))];
}

export function NoteForm({ title, creatorId, stored, save, below }: Props): ReactElement {
  const { t } = useTranslation();
  const { canEdit } = useAgency();
  const name = useCreatorName(creatorId);
  // While the screen slides away, Save is off and nothing is asked.
  const [leaving, setLeaving] = useState(false);
  const back = `/creator/${creatorId}?tab=notes` as const;
  const leave = (): void => setLeaving(true);
  useEffect(() => {
    if (leaving) goBack(back);
  }, [leaving, back]);

  const { date, topics, actions, followUp } = stored;
  const form = useSavingForm({
    schema: noteContent,
    values: { date: date as string | null, topics: topics.join(', '), actions, followUp },
    toInput: (values) => ({ ...values, topics: topicsIn(values.topics) }),
    save,
    onSaved: leave,
  });
  const { values, errors } = form;
  const topicLimits = { most: NOTE_LIMITS.topics, characters: NOTE_LIMITS.topicCharacters };
  const isEarly = errors.followUp && day.safeParse(values.followUp).success;

  return (
    <Screen
      narrow
      title={title}
      subtitle={name}
      back={back}
      footer={<SaveButton form={form} disabled={!canEdit || leaving} guard={!leaving} />}
    >
      <Card>
        <DateField label={t('notes.date')} disabled={!canEdit} {...form.field('date')} />
        <TextField
          label={t('notes.topics')}
          help={t('notes.topicsHelp')}
          editable={canEdit}
          {...form.text('topics')}
          {...(errors.topics && { error: t('notes.topicLimits', topicLimits) })}
        />
        <TextField
          multiline
          numberOfLines={6}
          label={t('notes.actions')}
          editable={canEdit}
          {...form.text('actions')}
          {...(errors.actions && values.actions.trim() === '' && { error: t('notes.blank') })}
        />
        <DateField
          clearable
          label={t('notes.followUp')}
          min={values.date ?? undefined}
          disabled={!canEdit}
          {...form.field('followUp')}
          {...(isEarly && { error: t('notes.followUpEarly') })}
        />
      </Card>
      {below?.(leave)}
    </Screen>
  );
}
