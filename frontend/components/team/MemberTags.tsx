import type { TeamMember } from '@agency/core/team/api';
import { daysBetween } from '@agency/core/calendar/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';

type Props = { member: Pick<TeamMember, 'joinedAt' | 'emailConfirmed'>; full?: boolean };

const NEW_FOR_DAYS = 3;

/** What an owner checks before trusting someone with creators. All is well unless `full` asks to say so. */
export function MemberTags({ member: { joinedAt, emailConfirmed }, full = false }: Props): ReactElement {
  const { t } = useTranslation();
  const isNew = daysBetween(joinedAt, useAgency().agency.today) < NEW_FOR_DAYS;
  return (
    <>
      {isNew && <Tag tone="blue" label={t('team.justJoined')} />}
      {!emailConfirmed && <Tag tone="amber" icon="mail-unread-outline" label={t('team.unconfirmed')} />}
      {emailConfirmed && (isNew || full) && <Tag tone="green" icon="checkmark" label={t('team.confirmed')} />}
    </>
  );
}
