import type { TeamMember } from '@agency/core/team/api';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Checkbox, ConfirmDialog, FailureNotice } from '@/components/ui';
import { useAction } from '@/hooks/use-action';
import { isolate } from '@/utils/bidi';

type Props = {
  agents: readonly Pick<TeamMember, 'id' | 'displayName'>[];
  onRemoved: (releasedIds: string[]) => void;
  onClose: () => void;
};

export function RemoveAgentsDialog({ agents, onRemoved, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const remove = useAction('removeAgent', { quiet: true });
  const [newCode, setNewCode] = useState(true);

  async function confirm(): Promise<void> {
    const released: string[] = [];
    for (const [index, { id }] of agents.entries()) {
      const query = { newCode: newCode && index === 0 ? 'true' : 'false' } as const;
      const outcome = await remove.run({ params: { id }, query });
      if (!outcome.ok) return;
      released.push(...outcome.data.releasedIds);
    }
    onRemoved(released);
    onClose();
  }

  const name = agents.map(({ displayName }) => isolate(displayName)).join(', ');
  return (
    <ConfirmDialog
      danger
      title={t('team.removeTitle', { name })}
      message={t('team.removeHelp')}
      confirmLabel={t('common.remove')}
      loading={remove.pending}
      onConfirm={confirm}
      onClose={onClose}
    >
      <Checkbox
        label={t('team.removeCode')}
        help={t('invite.replaceHelp')}
        value={newCode}
        onChange={setNewCode}
      />
      <FailureNotice error={remove.error} />
    </ConfirmDialog>
  );
}
