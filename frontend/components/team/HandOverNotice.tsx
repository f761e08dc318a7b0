import type { FormerAgent } from '@agency/core/team/api';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAgentNames } from '@/components/members/use-agent-names';
import { Notice } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { isolate } from '@/utils/bidi';
import { AssignSheet } from './AssignSheet';

/** Stays until the active creators whom a former agent left behind have all been placed. */
export function HandOverNotice({ agent }: { agent: FormerAgent }): ReactElement {
  const { t } = useTranslation();
  const { canEdit } = useAgency();
  const nameOf = useAgentNames();
  const [handing, setHanding] = useState<string[] | null>(null);
  const { releasedIds, releasedCount } = agent;
  return (
    <>
      {releasedCount > 0 && (
        <Notice
          tone="amber"
          icon="swap-horizontal-outline"
          message={t('team.released', { name: isolate(nameOf(agent.id) ?? ''), count: releasedCount })}
          action={canEdit ? { label: t('team.handOver'), onPress: () => setHanding(releasedIds) } : undefined}
        />
      )}
      {handing && (
        <AssignSheet
          title={t('team.handOverTitle')}
          creators={handing.map((id) => ({ id }))}
          onClose={() => setHanding(null)}
        />
      )}
    </>
  );
}
