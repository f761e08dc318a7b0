import type { Receivers } from '@agency/core/team/assignment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listMembers } from '@/components/members/endpoints';
import { assigneesOf } from '@/components/members/names';
import { Chip, ChipRow, QueryState, Segmented, Switch } from '@/components/ui';
import { useRead } from '@/hooks/use-read';

type Props = {
  value: Receivers;
  onChange: (receivers: Receivers) => void;
  /** How many creators are to be placed. */
  count: number;
  offersNobody: boolean;
  /** Agents who are about to go. */
  exceptIds?: readonly string[];
};

export function ReceiverPicker({
  value,
  onChange,
  count,
  offersNobody,
  exceptIds = [],
}: Props): ReactElement {
  const { t } = useTranslation();
  const members = useRead(listMembers);
  if (!members.data) return <QueryState query={members} />;
  const { agentIds, spread } = value;
  const assignees = assigneesOf(t, members.data.members).filter(({ id }) => !exceptIds.includes(id));
  const agents = assignees.flatMap(({ id, role }) => (role === 'agent' ? id : []));

  function pick(id: string | null): void {
    const toggled = agentIds.includes(id) ? agentIds.filter((other) => other !== id) : [...agentIds, id];
    onChange({ spread, agentIds: spread ? toggled : [id] });
  }

  return (
    <>
      {count > 1 && agents.length > 0 && (
        <Segmented
          label={t('assign.title')}
          value={spread ? 'spread' : 'one'}
          onChange={(way) =>
            onChange(way === 'one' ? { agentIds: [], spread: null } : { agentIds: agents, spread: 'equal' })
          }
          options={[
            { value: 'one', label: t('assign.one') },
            { value: 'spread', label: t('assign.spread') },
          ]}
        />
      )}
      <ChipRow>
        {assignees.map(({ id, label }) => (
          <Chip key={id} label={label} selected={agentIds.includes(id)} onPress={() => pick(id)} />
        ))}
        {!spread && offersNobody && (
          <Chip label={t('assign.nobody')} selected={agentIds.includes(null)} onPress={() => pick(null)} />
        )}
      </ChipRow>
      {spread && (
        <Switch
          label={t('assign.favourSmaller')}
          value={spread === 'level'}
          onChange={(on) => onChange({ agentIds, spread: on ? 'level' : 'equal' })}
        />
      )}
    </>
  );
}
