import type { MailedLink } from '@agency/core/accounts/api';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import type { Reading } from '@/hooks/use-read';
import type { Outcome } from '@/services/failure';
import { write } from '@/store/endpoints';
import { previewLink } from './endpoints';

/** What the link that opened the screen is for: `null` when it has expired, was used, or was cut short. */
export function useMailedLink(): { token: string; link: Reading<MailedLink | null> } {
  // The token travels in the fragment, which browsers send to no server and no log.
  const token = new URLSearchParams(useLocalSearchParams<{ '#'?: string }>()['#']).get('token') ?? '';
  const [tries, setTries] = useState(0);
  const [answer, setAnswer] = useState<{ token: string; tries: number; outcome: Outcome<MailedLink> }>();

  useEffect(() => {
    void write(previewLink, { body: { token } }).then((outcome) => setAnswer({ token, tries, outcome }));
  }, [token, tries]);

  const outcome = answer?.token === token && answer.tries === tries ? answer.outcome : undefined;
  const failure = outcome?.ok === false ? outcome.error : undefined;
  const isDead = failure?.status === 400;
  const link = {
    data: outcome?.ok ? outcome.data : isDead ? null : undefined,
    error: isDead ? undefined : failure,
    loading: !outcome,
    fetching: !outcome,
    refetch: () => setTries(tries + 1),
  };
  return { token, link };
}
