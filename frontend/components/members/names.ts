import type { Member } from '@agency/core/team/api';
import { foldText } from '@agency/core/text/search';
import type { TFunction } from 'i18next';

export type Namer = (memberId: string | null) => string;

/** Names anyone who is or was in the agency. Those who share a name go by their e-mail addresses. */
export function memberNamer(t: TFunction, members: readonly Member[]): Namer {
  const folded = members.map(({ displayName }) => foldText(displayName ?? ''));
  const names = new Map(
    members.map(({ id, displayName, email }, index) => {
      const hasNamesake = folded.some((name, other) => other !== index && name === folded[index]);
      return [id, hasNamesake ? email : displayName];
    }),
  );
  return (id) => (id === null ? t('figures.unassigned') : (names.get(id) ?? t('creators.formerAgent')));
}

/** Names a creator's agent for the owner, who is "You". */
export function agentNamer(t: TFunction, members: readonly Member[]): Namer {
  const nameOf = memberNamer(t, members);
  const ownerId = members.find(({ role }) => role === 'owner')?.id;
  return (id) => (id === ownerId ? t('team.you') : nameOf(id));
}

/** Everyone who can be given creators: the agents by name, then the owner. */
export function assigneesOf(t: TFunction, members: readonly Member[]): (Member & { label: string })[] {
  const nameOf = agentNamer(t, members);
  return members
    .flatMap((member) => (member.active ? { ...member, label: nameOf(member.id) } : []))
    .sort(
      (a, b) => Number(a.role === 'owner') - Number(b.role === 'owner') || a.label.localeCompare(b.label),
    );
}
