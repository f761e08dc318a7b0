import type { FormerAgent } from '@agency/core/team/api';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { isolate } from '@/utils/bidi';
import { AssignSheet } from './AssignSheet';
import { personName } from '@/components/members/names';

type SheetProps = { creatorIds: readonly string[]; onClose: () => void };

export function HandOverSheet({ creatorIds, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AssignSheet
      title={t('team.handOverTitle')}
      creators={creatorIds.map((id) => ({ id }))}
      onClose={onClose}
    />
  );
}

/** Stays until the creators whom a former agent left behind have all been placed. */
export function HandOverNotice({ agent }: { agent: FormerAgent }): ReactElement {
  const { t } = useTranslation();
  const { canEdit } = useAgency();
  const [handing, setHanding] = useState<string[] | null>(null);
  const { releasedIds } = agent;
  return (
    <>
      {releasedIds.length > 0 && (
        <Notice
          tone="amber"
          icon="swap-horizontal-outline"
          message={t('team.released', { name: isolate(personName(t, agent)), number: releasedIds.length })}
          action={canEdit ? { label: t('team.handOver'), onPress: () => setHanding(releasedIds) } : undefined}
        />
      )}
      {handing && <HandOverSheet creatorIds={handing} onClose={() => setHanding(null)} />}
    </>
  );
}
