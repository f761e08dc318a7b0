import { eligibilityCriteria } from '@agency/core/recruits/api';
import type { EligibilityCriteria } from '@agency/core/recruits/eligibility';
import { asTyped, readWhole } from '@agency/core/text/typed-numbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Loaded, NumberField, Screen, Switch, toast } from '@/components/ui';
import { useAction } from '@/hooks/use-action';
import { useAgency } from '@/hooks/use-agency';
import { useCall } from '@/hooks/use-call';
import { useEditForm } from '@/hooks/use-edit-form';
import { useFormat } from '@/hooks/use-format';
import { useLeaveGuard } from '@/hooks/use-leave-guard';

export default function EligibilitySettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useCall('getEligibilityCriteria');
  return (
    <Screen title={t('recruits.criteriaTitle')} subtitle={t('recruits.criteriaHelp')} back="/settings" narrow>
      <Loaded query={query}>{(criteria) => <CriteriaForm criteria={criteria} />}</Loaded>
    </Screen>
  );
}

type Props = { criteria: EligibilityCriteria };

function CriteriaForm({ criteria }: Props): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { isOwner, canEdit } = useAgency();
  const editable = isOwner && canEdit;
  const store = useAction('setEligibilityCriteria');
  const form = useEditForm(
    eligibilityCriteria,
    { ...criteria, minFollowers: asTyped(criteria.minFollowers, language) },
    (typed) => ({ ...typed, minFollowers: readWhole(typed.minFollowers, language) }),
  );
  const guard = useLeaveGuard(form.dirty);

  const save = form.submit(async (body) => {
    if (!(await store.run({ body })).ok) return;
    form.reset(form.values);
    toast(t('common.saved'));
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
      <Button label={t('common.save')} disabled={!editable} loading={store.pending} onPress={save} />
      {guard.dialog}
    </Card>
  );
}
