import { RECRUIT_STAGES, type Recruit } from '@agency/core/recruits/api';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WrittenText } from '@/components/ui/WrittenText';
import {
  Button,
  Card,
  Chip,
  ChipRow,
  ConfirmButton,
  Handle,
  Loaded,
  Properties,
  PropertyRow,
  Screen,
} from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useFormat } from '@/hooks/use-format';
import { useWrite } from '@/hooks/use-write';
import { isolate } from '@/utils/bidi';
import { EligibilityCard } from './EligibilityCard';
import { deleteRecruit, updateRecruit } from './endpoints';
import { useRecruit } from './use-recruit';

export default function RecruitScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRecruit(id);
  return (
    <Screen title={query.data?.name ?? t('nav.pipeline')} back="/pipeline" narrow>
      <Loaded query={query}>{(recruit) => <RecruitDetail recruit={recruit} />}</Loaded>
    </Screen>
  );
}

type Props = { recruit: Recruit };

function RecruitDetail({ recruit }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { isOwner, canEdit } = useAgency();
  const move = useWrite(updateRecruit);
  const remove = useWrite(deleteRecruit);
  const params = { id: recruit.id };
  const yesOrNo = (value: boolean): string => t(value ? 'common.yes' : 'common.no');

  async function removeAndLeave(): Promise<void> {
    if ((await remove.run({ params })).ok) router.dismissTo('/pipeline');
  }

  return (
    <>
      <Card title={t('recruits.stage')} icon="git-branch-outline">
        <ChipRow>
          {RECRUIT_STAGES.map((stage) => (
            <Chip
              key={stage}
              label={t(`recruits.stages.${stage}`)}
              selected={stage === recruit.stage}
              disabled={!canEdit}
              onPress={() => move.run({ params, body: { stage } })}
            />
          ))}
        </ChipRow>
      </Card>
      <EligibilityCard recruit={recruit} />
      <Card
        title={t('recruits.details')}
        icon="person-outline"
        action={
          <Button
            label={t('common.edit')}
            variant="text"
            compact
            disabled={!canEdit}
            onPress={() => router.push(`/recruit/${recruit.id}/edit`)}
          />
        }
      >
        <Properties>
          <PropertyRow
            label={t('recruits.handle')}
            value={<Handle handle={recruit.handle} variant="strong" />}
          />
          <PropertyRow label={t('recruits.followers')} value={format.number(recruit.followers)} />
          <PropertyRow label={t('recruits.recentLive')} value={format.number(recruit.liveDaysLast30)} />
          <PropertyRow label={t('recruits.criteria.age')} value={yesOrNo(recruit.ageConfirmed)} />
          <PropertyRow
            label={t('recruits.criteria.no_other_agency')}
            value={yesOrNo(recruit.noOtherAgency)}
          />
          {isOwner && <PropertyRow label={t('common.agent')} value={recruit.agentName} />}
        </Properties>
      </Card>
      {recruit.notes !== '' && (
        <Card title={t('recruits.notes')} icon="document-text-outline">
          <WrittenText text={recruit.notes} />
        </Card>
      )}
      <ConfirmButton
        label={t('common.delete')}
        title={t('recruits.confirmDelete', { name: isolate(recruit.name) })}
        variant="text"
        icon="trash-outline"
        disabled={!canEdit}
        onConfirm={removeAndLeave}
      />
    </>
  );
}
