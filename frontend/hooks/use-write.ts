import type { Endpoint, ReplyOf } from '@agency/core/contract/endpoint';
import { useCallback, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { failureText, type Failure, type Outcome } from '@/services/failure';
import type { AnyInput, Input } from '@/services/http';
import { toast } from '@/services/toasts';
import { newUuid } from '@/services/uuid';
import { useAppSelector } from '@/store/hooks';
import { failureOf, outcomeOf, type Mutation } from '@/store/mutations';
import { viewerOf } from '@/store/session';

export interface Writer<E extends Endpoint> {
  /** Never throws. It acts through the membership that was on screen when it was drawn. */
  run: (input?: Input<E>) => Promise<Outcome<ReplyOf<E>>>;
  pending: boolean;
  error: Failure | undefined;
  reset: () => void;
}

/** A mutation's hook. A failure is shown as a toast, unless `quiet`. */
export function useWrite<E extends Endpoint>(
  { endpoint }: Mutation<E>,
  { quiet = false }: { quiet?: boolean } = {},
): Writer<E> {
  'use no memo'; // React Compiler cannot follow hooks that come with an argument.
  const { t } = useTranslation();
  const viewer = useAppSelector(viewerOf);
  const [trigger, { isLoading, error, reset }] = endpoint.useMutation();
  // An unanswered write may have been done. Sending the same again, by a second tap, reuses its key.
  const unanswered = useRef<{ sent: string; key: string }>(undefined);

  const run = useCallback<Writer<E>['run']>(
    async (input) => {
      const sent = JSON.stringify([input]);
      const key = unanswered.current?.sent === sent ? unanswered.current.key : newUuid();
      unanswered.current = { sent, key };
      const outcome = outcomeOf(await trigger({ ...(input as AnyInput), ...viewer, idempotencyKey: key }));
      if (outcome.ok || outcome.error.code !== 'offline') unanswered.current = undefined;
      if (!outcome.ok && !quiet) toast(failureText(t, outcome.error), { tone: 'red' });
      return outcome;
    },
    [quiet, t, trigger, viewer],
  );

  return useMemo(
    () => ({ run, pending: isLoading, error: error && failureOf(error), reset }),
    [error, isLoading, reset, run],
  );
}
