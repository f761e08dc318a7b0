import { daysBetween } from '@agency/core/calendar/dates';
import type { Agent } from '@agency/core/team/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAgentNames } from '@/components/members/use-agent-names';
import { Tag } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useFormat } from '@/hooks/use-format';
import { isolate } from '@/utils/bidi';

type Props = {
  agent: Agent;
  /** Also tags a confirmed address, which is otherwise worth a tag only for a newcomer. */
  full?: boolean;
};

const NEW_FOR_DAYS = 3;

export function AgentTags({
  agent: { joinedAt, emailConfirmed, cover, deputy },
  full = false,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useAgentNames();
  const isNew = daysBetween(joinedAt, useAgency().agency.today) < NEW_FOR_DAYS;
  return (
    <>
      {isNew && <Tag tone="blue" label={t('team.justJoined')} />}
      {!emailConfirmed && <Tag tone="amber" icon="mail-unread-outline" label={t('team.unconfirmed')} />}
      {emailConfirmed && (isNew || full) && <Tag tone="green" icon="checkmark" label={t('team.confirmed')} />}
      {deputy && !full && <Tag tone="grey" label={t('team.deputy')} />}
      {cover && (
        <Tag
          tone="blue"
          icon="umbrella-outline"
          label={t('cover.by', {
            name: isolate(nameOf(cover.coverId) ?? ''),
            from: format.day(cover.from),
            through: format.day(cover.through),
          })}
        />
      )}
    </>
  );
}
