import { milestoneCriteria } from '@agency/core/milestones/api';
import { MILESTONE_KINDS, type MilestoneCriteria } from '@agency/core/milestones/milestones';
import { asTyped, readWhole } from '@agency/core/text/typed-numbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Card, Loaded, NumberField, SaveButton, Screen, toast } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useFormat } from '@/hooks/use-format';
import { useRead } from '@/hooks/use-read';
import { useSavingForm } from '@/hooks/use-saving-form';
import { useWrite } from '@/hooks/use-write';
import { getMilestoneCriteria, setMilestoneCriteria } from './endpoints';

const { t14, t30 } = milestoneCriteria.shape;

/** The contract's rules, one to a field, so that each error shows beside its own. */
const fields = z
  .object({
    t14Days: t14.shape.liveDays,
    t14Hours: t14.shape.liveHours,
    t30Days: t30.shape.liveDays,
    t30Hours: t30.shape.liveHours,
  })
  .transform(({ t14Days, t14Hours, t30Days, t30Hours }) => ({
    t14: { liveDays: t14Days, liveHours: t14Hours },
    t30: { liveDays: t30Days, liveHours: t30Hours },
  }));

export default function MilestoneSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useRead(getMilestoneCriteria);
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
  const { locale } = useFormat();
  const { isOwner, canEdit } = useAgency();
  const editable = isOwner && canEdit;
  const store = useWrite(setMilestoneCriteria, { quiet: true });
  const form = useSavingForm({
    schema: fields,
    values: {
      t14Days: asTyped(criteria.t14.liveDays, locale),
      t14Hours: asTyped(criteria.t14.liveHours, locale),
      t30Days: asTyped(criteria.t30.liveDays, locale),
      t30Hours: asTyped(criteria.t30.liveHours, locale),
    },
    toInput: (typed) =>
      Object.fromEntries(Object.entries(typed).map(([name, text]) => [name, readWhole(text, locale)])),
    save: ({ edits }) => store.run({ body: edits }),
    onSaved: () => toast(t('common.saved')),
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
      <SaveButton form={form} disabled={!editable} />
    </>
  );
}
