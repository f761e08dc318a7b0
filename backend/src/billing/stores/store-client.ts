import type { billingRefusals } from '@agency/core/billing/api';
import type { Purchase } from '@agency/core/billing/purchases';
import type { z } from 'zod';
import { Refusal } from '../../refusal';

/** What a store says of one purchase. */
export interface PurchaseStatus {
  purchase: Purchase;
  /** The agency that the app named when buying. */
  boughtFor: string | null;
  /** The reference of the purchase that this one took over from. */
  replaces: string | null;
  /** The purchase gave way to another, so its expiry says nothing about the plan. */
  superseded?: boolean;
  /** Present while the store waits to hear that the purchase was delivered. */
  acknowledge?: (agencyId: string) => Promise<void>;
}

export interface StoreClient {
  verify(receipt: string, now: Date): Promise<PurchaseStatus>;
  recheck(purchase: Purchase, now: Date): Promise<PurchaseStatus>;
}

/** A refusal that keeps its cause for the operator's log. */
export class StoreError extends Refusal {
  constructor(code: keyof typeof billingRefusals, message: string, options?: ErrorOptions) {
    super(code, message);
    this.cause = options?.cause;
  }
}

export interface StoreReply {
  status: number;
  text: string;
}

const TIMEOUT_MS = 8_000;

export async function callStore(url: string, request: RequestInit): Promise<StoreReply> {
  try {
    const response = await fetch(url, {
      ...request,
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    return { status: response.status, text: await response.text() };
  } catch (cause) {
    throw new StoreError('store_unavailable', 'The store could not be reached', { cause });
  }
}

export function expectSuccess({ status }: StoreReply): void {
  if (status >= 300) throw new StoreError('store_unavailable', `The store answered with status ${status}`);
}

/** An answer that cannot be read counts as an outage, so it never changes a plan. */
export function readReply<Shape extends z.ZodType>(reply: StoreReply, shape: Shape): z.output<Shape> {
  expectSuccess(reply);
  try {
    return shape.parse(JSON.parse(reply.text));
  } catch (cause) {
    throw new StoreError('store_unavailable', 'The answer of the store could not be read', { cause });
  }
}
