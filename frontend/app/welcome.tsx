import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DemoCard } from '@/components/auth/DemoCard';
import { EntryCard } from '@/components/auth/EntryCard';
import { LanguageSelect } from '@/components/auth/LanguageSelect';
import { SignInForm } from '@/components/auth/SignInForm';
import { Notice } from '@/components/ui';
import { useAppSelector } from '@/store/hooks';

export default function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const invited = useAppSelector((state) => state.session.pendingLink?.startsWith('/join'));
  return (
    <EntryCard
      title={t('app.name')}
      subtitle={t('app.tagline')}
      above={<LanguageSelect compact />}
      below={<DemoCard />}
    >
      {invited && <Notice icon="people-outline" message={t('auth.invited')} />}
      <SignInForm />
    </EntryCard>
  );
}
