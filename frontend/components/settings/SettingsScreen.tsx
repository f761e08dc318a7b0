import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getHealth } from '@/components/auth/endpoints';
import { LinkButton } from '@/components/billing/LinkButton';
import { ReminderCard } from '@/components/reminder/ReminderCard';
import { Card, ListRow, Screen } from '@/components/ui';
import { useOptionalAgency } from '@/hooks/use-agency';
import { useRead } from '@/hooks/use-read';
import { useSession } from '@/hooks/use-session';
import { leftToRight } from '@/utils/bidi';
import { AccountActions } from './AccountActions';
import { Preferences } from './Preferences';

const AGENCY_PAGES = [
  { href: '/settings/agency', icon: 'business-outline', title: 'settings.agencyDetails' },
  { href: '/settings/figures', icon: 'cloud-download-outline', title: 'portal.title' },
  { href: '/settings/tiers', icon: 'podium-outline', title: 'targets.settings' },
  { href: '/settings/milestones', icon: 'flag-outline', title: 'milestones.settingsTitle' },
  { href: '/settings/eligibility', icon: 'checkmark-done-outline', title: 'recruits.criteriaTitle' },
] as const;

export default function SettingsScreen(): ReactElement | null {
  const { t } = useTranslation();
  const { user } = useSession();
  const place = useOptionalAgency();
  const privacyUrl = useRead(getHealth).data?.privacyUrl;
  if (!user) return null;

  return (
    <Screen narrow title={t('nav.settings')} back="/profile">
      <Preferences user={user} />
      {place && <ReminderCard />}
      <Card title={t('settings.account')} icon="person-outline">
        <ListRow
          icon="id-card-outline"
          title={t('auth.name')}
          subtitle={user.displayName}
          onPress={() => router.push('/settings/profile')}
        />
        <ListRow
          icon="key-outline"
          title={t('settings.changePassword')}
          subtitle={leftToRight(user.email)}
          onPress={() => router.push('/settings/password')}
        />
      </Card>
      {place?.isOwner && place.allows('read') && (
        <Card title={t('settings.agency')} icon="briefcase-outline">
          {AGENCY_PAGES.map(({ href, icon, title }) => (
            <ListRow key={href} icon={icon} title={t(title)} onPress={() => router.push(href)} />
          ))}
        </Card>
      )}
      <AccountActions />
      {privacyUrl && <LinkButton label={t('plan.privacy')} url={privacyUrl} />}
    </Screen>
  );
}
