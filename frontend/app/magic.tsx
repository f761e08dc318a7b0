import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryCard } from '@/components/auth/EntryCard';
import { LinkSignIn } from '@/components/auth/LinkSignIn';
import { useMailedLink } from '@/components/auth/use-mailed-link';
import { Button, Loaded, Notice } from '@/components/ui';

export default function MagicLinkScreen(): ReactElement {
  const { t } = useTranslation();
  const { token, link } = useMailedLink();
  if (link.data) return <LinkSignIn token={token} link={link.data} />;
  return (
    <EntryCard title={t('app.name')}>
      <Loaded query={link}>
        {() => (
          <>
            <Notice tone="red" message={t('errors.invalid_link')} />
            <Button label={t('states.goHome')} onPress={() => router.replace('/')} />
          </>
        )}
      </Loaded>
    </EntryCard>
  );
}
