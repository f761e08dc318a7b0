import type { Person, Team, TeamMember } from '@agency/core/team/api';
import type { TFunction } from 'i18next';

/** Someone in a history, or nobody. */
export function personName(t: TFunction, person: Pick<Person, 'displayName'> | null): string {
  return person ? (person.displayName ?? t('creators.formerAgent')) : t('figures.unassigned');
}

/** Everyone who can be given creators, labelled so that namesakes can be told apart. */
export function assigneesOf(t: TFunction, { agents, owner }: Team): (TeamMember & { label: string })[] {
  const labelled = agents.map((agent) => {
    const hasNamesake = agents.some(
      ({ id, displayName }) => id !== agent.id && displayName === agent.displayName,
    );
    return { ...agent, label: hasNamesake ? agent.email : agent.displayName };
  });
  return [...labelled.sort((a, b) => a.label.localeCompare(b.label)), { ...owner, label: t('team.you') }];
}

/** Names a creator's agent, present or former. */
export function agentNamer(t: TFunction, team: Team): (agentId: string | null) => string {
  const names = new Map([
    ...team.former.map((agent) => [agent.id, personName(t, agent)] as const),
    ...assigneesOf(t, team).map(({ id, label }) => [id, label] as const),
  ]);
  return (agentId) =>
    agentId === null ? t('figures.unassigned') : (names.get(agentId) ?? t('creators.formerAgent'));
}
