import { planAllows } from '@agency/core/agency/subscription';
import { handOut, type Receivers } from '@agency/core/team/assignment';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRoster } from '@/components/creators/use-roster';
import { useAgentNames } from '@/components/members/use-agent-names';
import { Checkbox, ConfirmDialog, FailureNotice, Text } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useWrite } from '@/hooks/use-write';
import { isolate } from '@/utils/bidi';
import { assignHandouts, removeAgent } from './endpoints';
import { MovePreview } from './MovePreview';
import { ReceiverPicker } from './ReceiverPicker';

type Props = { agentIds: readonly string[]; onRemoved?: () => void; onClose: () => void };

/** Removes agents and hands their creators over in one step, after showing what that does to each bonus. */
export function RemoveAgentsDialog({ agentIds, onRemoved, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const nameOf = useAgentNames();
  const mayHandOver = planAllows(useAgency().agency.subscriptionState, 'edit');
  const roster = useRoster().data?.creators ?? [];
  const remove = useWrite(removeAgent, { quiet: true });
  // If this fails, a toast says so and Team goes on offering the hand-over.
  const handOver = useWrite(assignHandouts);
  const [newCode, setNewCode] = useState(true);
  const [receivers, setReceivers] = useState<Receivers>({ agentIds: [null], spread: null });
  const theirs = roster.flatMap(({ id, agentId }) =>
    agentId !== null && agentIds.includes(agentId) ? id : [],
  );

  async function confirm(): Promise<void> {
    const released: string[] = [];
    for (const [index, id] of agentIds.entries()) {
      const query = { newCode: newCode && index === 0 ? 'true' : 'false' } as const;
      const outcome = await remove.run({ params: { id }, query });
      if (!outcome.ok) return;
      released.push(...outcome.data.releasedIds);
    }
    const handouts = handOut(roster, released, receivers).filter(({ agentId }) => agentId !== null);
    if (handouts.length > 0) await handOver.run({ body: { handouts } });
    onRemoved?.();
    onClose();
  }

  return (
    <ConfirmDialog
      danger
      title={t('team.removeTitle', { name: agentIds.map((id) => isolate(nameOf(id) ?? '')).join(', ') })}
      message={t('team.removeHelp')}
      confirmLabel={t('common.remove')}
      loading={remove.pending || handOver.pending}
      onConfirm={confirm}
      onClose={onClose}
    >
      <Checkbox
        label={t('team.removeCode')}
        help={t('invite.replaceHelp')}
        value={newCode}
        onChange={setNewCode}
      />
      {theirs.length > 0 && mayHandOver && (
        <>
          <Text variant="eyebrow">{t('team.handOverTitle')}</Text>
          <ReceiverPicker
            offersNobody
            value={receivers}
            onChange={setReceivers}
            count={theirs.length}
            exceptIds={agentIds}
          />
        </>
      )}
      {theirs.length > 0 && <MovePreview handouts={handOut(roster, theirs, receivers)} />}
      <FailureNotice error={remove.error} />
    </ConfirmDialog>
  );
}
