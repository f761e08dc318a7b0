import { milestoneCriteria } from '@agency/core/milestones/api';
import { MILESTONE_KINDS, type MilestoneCriteria } from '@agency/core/milestones/milestones';
import { asTyped, readWhole } from '@agency/core/text/typed-numbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, Card, Loaded, NumberField, Screen, toast } from '@/components/ui';
import { useAction } from '@/hooks/use-action';
import { useAgency } from '@/hooks/use-agency';
import { useCall } from '@/hooks/use-call';
import { useEditForm } from '@/hooks/use-edit-form';
import { useFormat } from '@/hooks/use-format';
import { useLeaveGuard } from '@/hooks/use-leave-guard';

const { t14, t30 } = milestoneCriteria.shape;

/** The contract's rules, one to a field, so that each error shows beside its own. */
const fields = z.object({
  t14Days: t14.shape.liveDays,
  t14Hours: t14.shape.liveHours,
  t30Days: t30.shape.liveDays,
  t30Hours: t30.shape.liveHours,
});

export default function MilestoneSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useCall('getMilestoneCriteria');
  return (
    <Screen
      title={t('milestones.settingsTitle')}
      subtitle={t('milestones.settingsHelp')}
      back="/settings"
      narrow
    >
      <Loaded query={query}>{(criteria) => <CriteriaForm criteria={criteria} />}</Loaded>
    </Screen>
  );
}

type Props = { criteria: MilestoneCriteria };

function CriteriaForm({ criteria }: Props): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { isOwner, canEdit } = useAgency();
  const editable = isOwner && canEdit;
  const store = useAction('setMilestoneCriteria');
  const form = useEditForm(
    fields,
    {
      t14Days: asTyped(criteria.t14.liveDays, language),
      t14Hours: asTyped(criteria.t14.liveHours, language),
      t30Days: asTyped(criteria.t30.liveDays, language),
      t30Hours: asTyped(criteria.t30.liveHours, language),
    },
    (typed) =>
      Object.fromEntries(Object.entries(typed).map(([name, text]) => [name, readWhole(text, language)])),
  );
  const guard = useLeaveGuard(form.dirty);

  const save = form.submit(async ({ t14Days, t14Hours, t30Days, t30Hours }) => {
    const body = {
      t14: { liveDays: t14Days, liveHours: t14Hours },
      t30: { liveDays: t30Days, liveHours: t30Hours },
    };
    if (!(await store.run({ body })).ok) return;
    form.reset(form.values);
    toast(t('common.saved'));
  });

  return (
    <>
      {MILESTONE_KINDS.map((kind) => (
        <Card key={kind} title={t(`milestones.${kind}`)} icon="flag-outline">
          <NumberField label={t('milestones.leastDays')} editable={editable} {...form.text(`${kind}Days`)} />
          <NumberField
            label={t('milestones.leastHours')}
            editable={editable}
            {...form.text(`${kind}Hours`)}
          />
        </Card>
      ))}
      <Button label={t('common.save')} disabled={!editable} loading={store.pending} onPress={save} />
      {guard.dialog}
    </>
  );
}
