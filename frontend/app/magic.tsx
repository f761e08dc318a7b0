import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryCard } from '@/components/auth/EntryCard';
import { useLinkToken } from '@/components/auth/use-link-token';
import { StartOver } from '@/components/shell/StartOver';
import { Button, FailureNotice, Notice } from '@/components/ui';
import { useAction } from '@/hooks/use-action';
import { signIn } from '@/services/session';

/** It waits for a press, so that a mail scanner that opens the link does not use it up. */
export default function MagicLinkScreen(): ReactElement {
  const { t } = useTranslation();
  const token = useLinkToken();
  const exchange = useAction('exchangeMagicLink', { quiet: true, refetch: false });
  const [destination, setDestination] = useState<'/' | '/password'>();
  if (destination) return <StartOver href={destination} />;

  async function enter(to: '/' | '/password'): Promise<void> {
    const outcome = await exchange.run({ body: { token: token ?? '' } });
    if (!outcome.ok) return;
    await signIn(outcome.data);
    setDestination(to);
  }

  return (
    <EntryCard title={t('auth.signIn')}>
      {token === null || exchange.error?.code === 'invalid_link' ? (
        <>
          <Notice tone="red" message={t('errors.invalid_link')} />
          <Button label={t('states.goHome')} onPress={() => router.replace('/')} />
        </>
      ) : (
        <>
          <FailureNotice error={exchange.error} />
          <Button label={t('common.continue')} loading={exchange.pending} onPress={() => enter('/')} />
          <Button
            variant="outlined"
            label={t('auth.choosePassword')}
            disabled={exchange.pending}
            onPress={() => enter('/password')}
          />
        </>
      )}
    </EntryCard>
  );
}
