import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '@/services/toasts';
import { callApi, type CallName, type Input, type Reply } from '@/services/api';
import { failureText, type Failure, type Outcome } from '@/services/failure';
import { newUuid } from '@/services/uuid';

export interface Action<Name extends CallName> {
  run: (input?: Input<Name>) => Promise<Outcome<Reply<Name>>>;
  pending: boolean;
  error: Failure | undefined;
  reset: () => void;
}

interface Options {
  quiet?: boolean;
  refetch?: boolean;
}

export function useAction<Name extends CallName>(
  name: Name,
  { quiet = false, refetch = true }: Options = {},
): Action<Name> {
  const { t } = useTranslation();
  const [running, setRunning] = useState(0);
  const [error, setError] = useState<Failure>();
  // An unanswered write may have been done. Sending the same again, by a second tap, reuses its key.
  const unanswered = useRef<{ sent: string; key: string }>(undefined);

  async function run(input?: Input<Name>): Promise<Outcome<Reply<Name>>> {
    const sent = JSON.stringify([name, input]);
    const key = unanswered.current?.sent === sent ? unanswered.current.key : newUuid();
    unanswered.current = { sent, key };
    setError(undefined);
    setRunning((count) => count + 1);
    const outcome = await callApi(name, input, { refetch, idempotencyKey: key });
    setRunning((count) => count - 1);
    if (outcome.ok || outcome.error.code !== 'offline') unanswered.current = undefined;
    if (!outcome.ok) {
      setError(outcome.error);
      if (!quiet) toast(failureText(t, outcome.error), { tone: 'red' });
    }
    return outcome;
  }

  return { run, pending: running > 0, error, reset: () => setError(undefined) };
}
