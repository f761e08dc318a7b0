import type { FormerAgent } from '@agency/core/team/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, Tag, toast } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useWrite } from '@/hooks/use-write';
import { allowAgentBack } from './endpoints';

type Props = { agent: FormerAgent };

export function FormerAgentActions({ agent }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { canEdit } = useAgency();
  const allow = useWrite(allowAgentBack);
  // A deleted account cannot come back.
  if (agent.email === null) return null;

  async function allowBack(): Promise<void> {
    if ((await allow.run({ params: { id: agent.id } })).ok) toast(t('team.allowed'));
  }

  return agent.status === 'left' ? (
    <Row>
      <Tag tone="grey" label={t('team.mayRejoin')} />
    </Row>
  ) : (
    <Row spread wrap>
      <Tag tone="red" label={t('team.removed')} />
      <Button
        compact
        variant="text"
        label={t('team.allowBack')}
        disabled={!canEdit}
        loading={allow.pending}
        onPress={allowBack}
      />
    </Row>
  );
}
