import { recruitFields, type Recruit } from '@agency/core/recruits/api';
import { asTyped, readWhole } from '@agency/core/text/typed-numbers';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Checkbox, FailureNotice, NumberField, TextField } from '@/components/ui';
import { useAction } from '@/hooks/use-action';
import { useAgency } from '@/hooks/use-agency';
import { useEditForm } from '@/hooks/use-edit-form';
import { useFormat } from '@/hooks/use-format';
import { useLeaveGuard } from '@/hooks/use-leave-guard';

const fields = recruitFields.omit({ stage: true });

type Props = { recruit?: Recruit };

/** Edits `recruit`, or adds one. */
export function RecruitForm({ recruit }: Props): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { canEdit } = useAgency();
  const create = useAction('createRecruit', { quiet: true });
  const update = useAction('updateRecruit', { quiet: true });
  const { error, pending } = recruit ? update : create;
  const form = useEditForm(
    fields,
    {
      name: recruit?.name ?? '',
      handle: recruit?.handle ?? '',
      followers: recruit ? asTyped(recruit.followers, language) : '',
      liveDaysLast30: asTyped(recruit?.liveDaysLast30 ?? 0, language),
      ageConfirmed: recruit?.ageConfirmed ?? false,
      noOtherAgency: recruit?.noOtherAgency ?? false,
      notes: recruit?.notes ?? '',
    },
    (typed) => ({
      ...typed,
      followers: readWhole(typed.followers, language),
      liveDaysLast30: readWhole(typed.liveDaysLast30, language),
    }),
  );
  const guard = useLeaveGuard(form.dirty);

  const save = form.submit(async (body) => {
    // The owner and the agent can both edit a recruit, so neither sends back the fields they left alone.
    const edits = Object.fromEntries(Object.entries(body).filter(([name]) => form.isEdited(name)));
    const outcome = await (recruit
      ? update.run({ params: { id: recruit.id }, body: edits })
      : create.run({ body }));
    if (!outcome.ok) return;
    guard.allow();
    router.dismissTo(`/recruit/${outcome.data.id}`);
  });

  return (
    <Card>
      <TextField label={t('common.name')} {...form.text('name')} />
      <TextField
        label={t('recruits.handle')}
        ltr
        autoCapitalize="none"
        autoCorrect={false}
        {...form.text('handle')}
      />
      <NumberField label={t('recruits.followers')} {...form.text('followers')} />
      <NumberField label={t('recruits.recentLive')} {...form.text('liveDaysLast30')} />
      <Checkbox label={t('recruits.criteria.age')} {...form.field('ageConfirmed')} />
      <Checkbox label={t('recruits.criteria.no_other_agency')} {...form.field('noOtherAgency')} />
      <TextField label={t('recruits.notes')} multiline {...form.text('notes')} />
      <FailureNotice error={error} />
      <Button label={t('common.save')} disabled={!canEdit} loading={pending} onPress={save} />
      {guard.dialog}
    </Card>
  );
}
