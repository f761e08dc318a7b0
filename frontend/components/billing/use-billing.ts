import { SEAT_COUNTS, type Store } from '@agency/core/billing/purchases';
import { useEffect, useMemo, useState } from 'react';
import { useAgency } from '@/hooks/use-agency';
import type { BillingOutcome, BillingService, Price } from './billing-service';
import type { LocalAnswer } from './local-store';
import { openBilling } from './open-billing';
import { amountInOrder, isolate } from '@/utils/bidi';

type Task = 'purchase' | 'restore';

/** `failed`: something went wrong before anything was paid. */
export type Attempt = BillingOutcome | { status: 'failed'; error: unknown };

interface Billing {
  /** Null while loading, and empty when the store gave none. */
  prices: Price[] | null;
  reloadPrices(): void;
  running: Task | null;
  attempt: Attempt | null;
  /** Resolves to whether the plan now follows the purchase. */
  run(task: Task, work: (service: BillingService) => Promise<BillingOutcome>): Promise<boolean>;
  /** Set while the test store waits for its command. */
  answerCheckout: ((answer: LocalAnswer) => void) | null;
}

export function useBilling(store: Store): Billing {
  const { id, currency, membershipId } = useAgency().agency;
  const [prices, setPrices] = useState<Price[] | null>(null);
  const [running, setRunning] = useState<Task | null>(null);
  const [attempt, setAttempt] = useState<Attempt | null>(null);
  const [checkout, setCheckout] = useState<{ answer: (answer: LocalAnswer) => void } | null>(null);

  const service = useMemo(
    () =>
      openBilling(store, { id, currency, membershipId }, () =>
        new Promise<LocalAnswer>((answer) => setCheckout({ answer })).finally(() => setCheckout(null)),
      ),
    [store, id, currency, membershipId],
  );

  useEffect(() => void pricesOf(service).then(setPrices), [service]);

  return {
    prices,
    running,
    attempt,
    answerCheckout: checkout?.answer ?? null,
    reloadPrices() {
      setPrices(null);
      void pricesOf(service).then(setPrices);
    },
    async run(task, work) {
      setAttempt(null);
      setRunning(task);
      const result = await work(service).catch((error: unknown): Attempt => ({ status: 'failed', error }));
      setAttempt(result);
      setRunning(null);
      return result.status === 'applied';
    },
  };
}

async function pricesOf(service: BillingService): Promise<Price[]> {
  const prices = await service.getPrices(SEAT_COUNTS).catch(() => []);
  return prices
    .map(({ seats, price }) => ({ seats, price: isolate(amountInOrder(price)) }))
    .sort((a, b) => a.seats - b.seats);
}
