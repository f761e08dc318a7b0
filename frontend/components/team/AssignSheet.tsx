import { handOut, type Receivers } from '@agency/core/team/assignment';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRoster } from '@/components/creators/use-roster';
import { Text } from '@/components/ui';
import { MoveSheet } from './MoveSheet';
import { ReceiverPicker } from './ReceiverPicker';

type Props = {
  creators: readonly { id: string }[];
  onClose: () => void;
  onAssigned?: () => void;
  title?: string;
  /** The agent to start with. */
  to?: string;
};

export function AssignSheet({ creators, onClose, onAssigned, title, to }: Props): ReactElement {
  const { t } = useTranslation();
  const roster = useRoster().data?.creators;
  const [receivers, setReceivers] = useState<Receivers>({ agentIds: to ? [to] : [], spread: null });
  const ids = new Set(creators.map(({ id }) => id));
  const chosen = roster?.filter(({ id }) => ids.has(id)) ?? [];
  const active = roster ? chosen.filter(({ status }) => status === 'active').length : ids.size;
  const counts = [
    active > 0 && t('overview.creatorCount', { count: active }),
    active < ids.size && t('assign.leavers', { count: ids.size - active }),
  ];

  return (
    <MoveSheet
      title={title ?? t('assign.title')}
      handouts={handOut(roster ?? [], [...ids], receivers)}
      onMoved={onAssigned}
      onClose={onClose}
    >
      <Text muted>{counts.filter(Boolean).join(' · ')}</Text>
      <ReceiverPicker
        value={receivers}
        onChange={setReceivers}
        count={ids.size}
        offersNobody={chosen.some(({ agentId }) => agentId !== null)}
      />
    </MoveSheet>
  );
}
