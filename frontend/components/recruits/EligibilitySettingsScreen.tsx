import { eligibilityCriteria } from '@agency/core/recruits/api';
import type { EligibilityCriteria } from '@agency/core/recruits/eligibility';
import { asTyped, readWhole } from '@agency/core/text/typed-numbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Loaded, NumberField, SaveButton, Screen, Switch, toast } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useFormat } from '@/hooks/use-format';
import { useRead } from '@/hooks/use-read';
import { useSavingForm } from '@/hooks/use-saving-form';
import { useWrite } from '@/hooks/use-write';
import { getEligibilityCriteria, setEligibilityCriteria } from './endpoints';

export default function EligibilitySettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useRead(getEligibilityCriteria);
  return (
    <Screen title={t('recruits.criteriaTitle')} subtitle={t('recruits.criteriaHelp')} back="/settings" narrow>
      <Loaded query={query}>{(criteria) => <CriteriaForm criteria={criteria} />}</Loaded>
    </Screen>
  );
}

type Props = { criteria: EligibilityCriteria };

function CriteriaForm({ criteria }: Props): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const { isOwner, canEdit } = useAgency();
  const editable = isOwner && canEdit;
  const store = useWrite(setEligibilityCriteria, { quiet: true });
  const form = useSavingForm({
    schema: eligibilityCriteria,
    values: { ...criteria, minFollowers: asTyped(criteria.minFollowers, locale) },
    toInput: (typed) => ({ ...typed, minFollowers: readWhole(typed.minFollowers, locale) }),
    save: ({ edits }) => store.run({ body: edits }),
    onSaved: () => toast(t('common.saved')),
  });

  return (
    <Card>
      <Switch label={t('recruits.criteria.age')} disabled={!editable} {...form.field('requireAdult')} />
      <Switch
        label={t('recruits.criteria.no_other_agency')}
        disabled={!editable}
        {...form.field('requireNoOtherAgency')}
      />
      <NumberField
        label={t('recruits.minFollowers')}
        help={t('recruits.minFollowersHelp')}
        editable={editable}
        {...form.text('minFollowers')}
      />
      <SaveButton form={form} disabled={!editable} />
    </Card>
  );
}
