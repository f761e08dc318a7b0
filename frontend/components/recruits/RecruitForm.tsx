import { recruitFields, type Recruit } from '@agency/core/recruits/api';
import { handleIn, isSameHandle } from '@agency/core/recruits/handle';
import { asTyped, readWhole } from '@agency/core/text/typed-numbers';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Checkbox, ConfirmDialog, Notice, NumberField, SaveButton, TextField } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useFormat } from '@/hooks/use-format';
import { useRead } from '@/hooks/use-read';
import { useSavingForm } from '@/hooks/use-saving-form';
import { useWrite } from '@/hooks/use-write';
import { isolate } from '@/utils/bidi';
import { createRecruit, listRecruits, updateRecruit } from './endpoints';

const fields = recruitFields.omit({ stage: true });

type Props = { recruit?: Recruit };

/** Edits `recruit`, or adds one. */
export function RecruitForm({ recruit }: Props): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const { canEdit } = useAgency();
  const create = useWrite(createRecruit, { quiet: true });
  const update = useWrite(updateRecruit, { quiet: true });
  const pipeline = useRead(listRecruits).data?.recruits;
  const [asking, setAsking] = useState(false);
  // Save could be tapped again while the screen slides away.
  const [leaving, setLeaving] = useState(false);
  const form = useSavingForm({
    schema: fields,
    values: {
      name: recruit?.name ?? '',
      handle: recruit?.handle ?? '',
      followers: recruit ? asTyped(recruit.followers, locale) : '',
      liveDaysLast30: asTyped(recruit?.liveDaysLast30 ?? 0, locale),
      ageConfirmed: recruit?.ageConfirmed ?? false,
      noOtherAgency: recruit?.noOtherAgency ?? false,
      notes: recruit?.notes ?? '',
    },
    toInput: (typed) => ({
      ...typed,
      followers: readWhole(typed.followers, locale),
      liveDaysLast30: readWhole(typed.liveDaysLast30, locale),
    }),
    save: ({ body, edits }) =>
      recruit ? update.run({ params: { id: recruit.id }, body: edits }) : create.run({ body }),
    onSaved({ id }) {
      setLeaving(true);
      router.dismissTo(`/recruit/${id}`);
    },
  });

  const handle = handleIn(form.values.handle);
  const twin =
    !isSameHandle(handle, recruit?.handle ?? '') &&
    pipeline?.find((other) => isSameHandle(other.handle, handle));
  const warning =
    twin &&
    form.dirty &&
    !form.saving &&
    t('recruits.twice', { name: isolate(twin.name), stage: t(`recruits.stages.${twin.stage}`) });

  function saveAnyway(): void {
    setAsking(false);
    form.submit();
  }

  return (
    <Card>
      <TextField label={t('common.name')} {...form.text('name')} />
      <TextField
        label={t('recruits.handle')}
        ltr
        autoCapitalize="none"
        autoCorrect={false}
        {...form.text('handle')}
        {...(form.errors.handle && handle.includes('/') && { error: t('recruits.noHandleInLink') })}
        onBlur={() => handle !== form.values.handle && form.set('handle', handle)}
      />
      {warning && <Notice tone="amber" message={warning} />}
      <NumberField label={t('recruits.followers')} {...form.text('followers')} />
      <NumberField label={t('recruits.recentLive')} {...form.text('liveDaysLast30')} />
      <Checkbox label={t('recruits.criteria.age')} {...form.field('ageConfirmed')} />
      <Checkbox label={t('recruits.criteria.no_other_agency')} {...form.field('noOtherAgency')} />
      <TextField label={t('recruits.notes')} multiline {...form.text('notes')} />
      <SaveButton
        form={warning ? { ...form, submit: () => setAsking(true) } : form}
        disabled={!canEdit || leaving}
      />
      {asking && warning && (
        <ConfirmDialog
          title={warning}
          confirmLabel={t('recruits.saveAnyway')}
          onConfirm={saveAnyway}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}
