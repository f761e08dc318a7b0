import type { Recruit } from '@agency/core/recruits/api';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Properties, PropertyRow, Tag, Text } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useWrite } from '@/hooks/use-write';
import { checkEligibility } from './endpoints';

const PASS = { tone: 'green', icon: 'checkmark-circle' } as const;
const FAIL = { tone: 'red', icon: 'close-circle' } as const;

export function EligibilityTag({ eligible }: { eligible: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Tag label={t(eligible ? 'recruits.eligible' : 'recruits.notEligible')} {...(eligible ? PASS : FAIL)} />
  );
}

type Props = { recruit: Recruit };

export function EligibilityCard({ recruit: { id, eligibility } }: Props): ReactElement {
  const { t } = useTranslation();
  const { isOwner, canEdit } = useAgency();
  const check = useWrite(checkEligibility);
  return (
    <Card
      title={t('recruits.eligibility')}
      icon="shield-checkmark-outline"
      action={eligibility && <EligibilityTag eligible={eligibility.eligible} />}
    >
      {eligibility ? (
        <Properties>
          {eligibility.results.map(({ criterion, passed }) => (
            <PropertyRow
              key={criterion}
              label={t(`recruits.criteria.${criterion}`, { count: eligibility.minFollowers })}
              value={
                <Tag label={t(passed ? 'recruits.pass' : 'recruits.fail')} {...(passed ? PASS : FAIL)} />
              }
            />
          ))}
        </Properties>
      ) : (
        <>
          <Text muted>{t('recruits.unchecked')}</Text>
          <Button
            label={t('recruits.check')}
            disabled={!canEdit}
            loading={check.pending}
            onPress={() => check.run({ params: { id } })}
          />
        </>
      )}
      {isOwner && (
        <Button
          label={t('recruits.criteriaTitle')}
          variant="text"
          icon="options-outline"
          onPress={() => router.push('/settings/eligibility')}
        />
      )}
    </Card>
  );
}
