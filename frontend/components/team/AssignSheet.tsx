import {
  destinationsOf,
  handoutsOf,
  previewHandouts,
  spreadEvenly,
  type Assignable,
  type Handout,
  type SpreadMode,
} from '@agency/core/team/assignment';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Chip,
  ChipRow,
  FailureNotice,
  QueryState,
  Segmented,
  Sheet,
  Switch,
  Text,
  toast,
} from '@/components/ui';
import { useAction } from '@/hooks/use-action';
import { useAgency } from '@/hooks/use-agency';
import { useCall } from '@/hooks/use-call';
import { useFormat } from '@/hooks/use-format';
import { callApi } from '@/services/api';
import { failureText } from '@/services/failure';
import { assigneesOf } from '@/components/members/names';
import { WorkloadPreview } from './WorkloadPreview';

type Props = {
  creators: readonly { id: string }[];
  onClose: () => void;
  onAssigned?: () => void;
  title?: string;
  /** The agent to start with. */
  to?: string;
};

/** `null` stands for nobody, and is only ever picked alone. */
type Picks = (string | null)[];

function planOf(
  roster: readonly Assignable[],
  creatorIds: string[],
  picks: Picks,
  mode: SpreadMode,
): Handout[] {
  const [first, ...rest] = picks.filter((id) => id !== null);
  if (first === undefined) return picks.map((agentId) => ({ agentId, creatorIds }));
  return spreadEvenly(roster, creatorIds, [first, ...rest], mode);
}

export function AssignSheet({ creators, onClose, onAssigned, title, to }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { canEdit } = useAgency();
  const team = useCall('listAgents');
  const roster = useCall('listCreators');
  const assign = useAction('assignHandouts', { quiet: true });
  const [way, setWay] = useState<'one' | 'spread'>('one');
  const [level, setLevel] = useState(false);
  const [picks, setPicks] = useState<Picks>(to ? [to] : []);

  const everyone = roster.data?.creators ?? [];
  const creatorIds = creators.map(({ id }) => id);
  const handouts = planOf(everyone, creatorIds, picks, level ? 'level' : 'equal');
  const changes = previewHandouts(everyone, handouts);
  const chosen = new Set(creatorIds);
  const anyAssigned = everyone.some(({ id, agentId }) => chosen.has(id) && agentId !== null);

  function pick(id: string | null): void {
    if (way === 'one') setPicks([id]);
    else setPicks(picks.includes(id) ? picks.filter((other) => other !== id) : [...picks, id]);
  }

  function changeWay(next: typeof way): void {
    setWay(next);
    setPicks(next === 'one' ? [] : (team.data?.agents.map(({ id }) => id) ?? []));
  }

  async function undo(back: Handout[]): Promise<void> {
    const outcome = await callApi('assignHandouts', { body: { handouts: back } });
    if (outcome.ok) toast(t('assign.undone'));
    else toast(failureText(t, outcome.error), { tone: 'red' });
  }

  async function confirm(): Promise<void> {
    const destinations = destinationsOf(handouts);
    const back = handoutsOf(
      everyone.filter(({ id, agentId }) => chosen.has(id) && destinations.get(id) !== agentId),
    );
    const outcome = await assign.run({ body: { handouts } });
    if (!outcome.ok) return;
    toast(t('assign.moved', outcome.data), {
      action: { label: t('common.undo'), onPress: () => undo(back) },
    });
    onAssigned?.();
    onClose();
  }

  return (
    <Sheet
      title={title ?? t('assign.title')}
      onClose={onClose}
      footer={
        <Button
          label={picks[0] === null ? t('assign.unassign') : t('creators.assign')}
          disabled={!canEdit || changes.length === 0}
          loading={assign.pending}
          onPress={confirm}
        />
      }
    >
      {team.data && roster.data ? (
        <>
          <Text muted>{t('overview.creatorCount', { number: format.number(creators.length) })}</Text>
          {creators.length > 1 && team.data.agents.length > 0 && (
            <Segmented
              label={t('assign.title')}
              value={way}
              onChange={changeWay}
              options={[
                { value: 'one', label: t('assign.one') },
                { value: 'spread', label: t('assign.spread') },
              ]}
            />
          )}
          <ChipRow>
            {assigneesOf(t, team.data).map(({ id, label }) => (
              <Chip key={id} label={label} selected={picks.includes(id)} onPress={() => pick(id)} />
            ))}
            {way === 'one' && anyAssigned && (
              <Chip label={t('assign.nobody')} selected={picks.includes(null)} onPress={() => pick(null)} />
            )}
          </ChipRow>
          {way === 'spread' && (
            <Switch
              label={t('assign.level')}
              help={t('assign.levelHelp')}
              value={level}
              onChange={setLevel}
            />
          )}
          <FailureNotice error={assign.error} />
          {picks.length > 0 ? (
            <WorkloadPreview team={team.data} changes={changes} />
          ) : (
            <Text muted>{t('assign.choose')}</Text>
          )}
        </>
      ) : (
        <QueryState query={team.data ? roster : team} />
      )}
    </Sheet>
  );
}
