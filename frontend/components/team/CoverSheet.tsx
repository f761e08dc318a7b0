import type { Day } from '@agency/core/calendar/dates';
import { teamApi, type Agent } from '@agency/core/team/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listMembers } from '@/components/members/endpoints';
import { assigneesOf } from '@/components/members/names';
import {
  Button,
  Chip,
  ChipRow,
  DateField,
  FailureNotice,
  Loaded,
  SaveButton,
  Sheet,
  Text,
  toast,
} from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useRead } from '@/hooks/use-read';
import { useSavingForm } from '@/hooks/use-saving-form';
import { useWrite } from '@/hooks/use-write';
import { isolate } from '@/utils/bidi';
import { endCover, setCover } from './endpoints';

type Props = { agent: Agent; onClose: () => void };

type Values = { coverId: string | null; from: Day | null; through: Day | null };

export function CoverSheet({ agent, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { agency, canEdit } = useAgency();
  const members = useRead(listMembers);
  const save = useWrite(setCover, { quiet: true });
  const end = useWrite(endCover, { quiet: true });
  const params = { id: agent.id };

  function finish(): void {
    toast(t('common.saved'));
    onClose();
  }

  const values: Values = agent.cover ?? { coverId: null, from: agency.today, through: null };
  const form = useSavingForm({
    schema: teamApi.setCover.body.refine(({ through }) => through >= agency.today, { path: ['through'] }),
    values,
    save: ({ body, edits }) => save.run({ params, body: { ...body, was: edits.was } }),
    onSaved: finish,
  });

  async function endNow(): Promise<void> {
    if ((await end.run({ params })).ok) finish();
  }

  return (
    <Sheet
      title={t('cover.title', { name: isolate(agent.displayName) })}
      dirty={form.dirty}
      onClose={onClose}
      footer={
        <>
          <FailureNotice error={end.error} />
          <SaveButton form={form} disabled={!canEdit} />
        </>
      }
    >
      <Text muted>{t('cover.help')}</Text>
      <Text variant="label">{t('cover.who')}</Text>
      <Loaded query={members}>
        {(data) => (
          <ChipRow>
            {assigneesOf(t, data.members)
              .filter(({ id, role }) => role === 'agent' && id !== agent.id)
              .map(({ id, label }) => (
                <Chip
                  key={id}
                  label={label}
                  selected={form.values.coverId === id}
                  onPress={() => form.set('coverId', id)}
                />
              ))}
          </ChipRow>
        )}
      </Loaded>
      {form.errors.coverId && (
        <Text variant="caption" tone="red" role="alert">
          {t('cover.chooseAgent')}
        </Text>
      )}
      <DateField label={t('cover.from')} {...form.field('from')} />
      <DateField
        label={t('cover.through')}
        min={form.values.from || agency.today}
        {...form.field('through')}
        error={form.errors.through && (form.values.through ? t('cover.badLastDay') : form.errors.through)}
      />
      {agent.cover && (
        <Button
          variant="text"
          label={t('cover.end')}
          disabled={!canEdit}
          loading={end.pending}
          onPress={endNow}
        />
      )}
    </Sheet>
  );
}
