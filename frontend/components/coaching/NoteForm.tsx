import { NOTE_LIMITS, noteContent, type NoteContent } from '@agency/core/coaching/api';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { nameOf } from '@/components/pace/pace-look';
import { Button, Card, DateField, Screen, TextField } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useCall } from '@/hooks/use-call';
import { useEditForm } from '@/hooks/use-edit-form';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { goBack } from '@/utils/go-back';

type Props = {
  title: string;
  creatorId: string;
  initial: NoteContent;
  saving?: boolean;
  /** Resolves to whether the note is safe, so that the form may close. */
  onSave: (content: NoteContent) => Promise<boolean>;
  /** Drawn below the fields. `leave` closes the form without asking. */
  below?: (leave: () => void) => ReactNode;
};

/** Latin, Arabic and Chinese keyboards each have commas of their own. */
function topicsIn(typed: string): string[] {
  const topics = typed.split(/[,،，、]/).map((topic) => topic.trim());
  return [...new Set(topics.filter(Boolean))];
}

export function NoteForm({ title, creatorId, initial, saving, onSave, below }: Props): ReactElement {
  const { t } = useTranslation();
  const { canEdit } = useAgency();
  const creator = useCall('listCreators', { query: {} }).data?.creators.find(({ id }) => id === creatorId);
  const { date, topics, actions, followUp } = initial;
  const form = useEditForm(
    noteContent,
    { date: date as string | null, topics: topics.join(', '), actions, followUp },
    (values) => ({ ...values, topics: topicsIn(values.topics) }),
  );
  const guard = useLeaveGuard(form.dirty);
  const back = `/creator/${creatorId}?tab=notes` as const;
  const { values, errors } = form;
  const topicLimits = { most: NOTE_LIMITS.topics, characters: NOTE_LIMITS.topicCharacters };

  function leave(): void {
    guard.allow();
    goBack(back);
  }

  const save = form.submit(async (content) => (await onSave(content)) && leave());
  return (
    <Screen
      narrow
      title={title}
      subtitle={creator && nameOf(creator)}
      back={back}
      footer={<Button label={t('common.save')} loading={saving} disabled={!canEdit} onPress={save} />}
    >
      <Card>
        <DateField label={t('notes.date')} disabled={!canEdit} {...form.field('date')} />
        <TextField
          label={t('notes.topics')}
          help={t('notes.topicsHelp')}
          editable={canEdit}
          {...form.text('topics')}
          error={errors.topics && t('notes.topicLimits', topicLimits)}
        />
        <TextField
          multiline
          numberOfLines={6}
          label={t('notes.actions')}
          editable={canEdit}
          {...form.text('actions')}
          error={errors.actions && (values.actions.trim() === '' ? t('notes.blank') : errors.actions)}
        />
        <DateField
          clearable
          label={t('notes.followUp')}
          min={values.date ?? undefined}
          disabled={!canEdit}
          {...form.field('followUp')}
          error={errors.followUp && t('notes.followUpEarly')}
        />
      </Card>
      {below?.(leave)}
      {guard.dialog}
    </Screen>
  );
}
