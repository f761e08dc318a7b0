import { api, type Api } from '@agency/core/api';
import type { Endpoint, ReplyOf } from '@agency/core/contract/endpoint';
import type { AxiosResponse } from 'axios';
import { store } from '@/store';
import { serverApi as reads } from '@/store/api';
import { exchange, heedRefusal } from '@/store/exchange';
import type { Outcome } from './failure';
import type { AnyInput, Input as InputFor } from './http';
import { saveFile } from './save-file';

export type CallName = keyof Api;
export type Input<Name extends CallName> = InputFor<Api[Name]>;
export type Reply<Name extends CallName> = ReplyOf<Api[Name]>;

interface CallOptions {
  /** Whether what is on screen is read again after a write. It is, by default. */
  refetch?: boolean;
  idempotencyKey?: string;
  /** Acts through this membership, as oneself, whatever the app is showing. */
  membershipId?: string;
}

function saveDownload({ headers, data }: AxiosResponse<ArrayBuffer>): Promise<void> {
  const name = /filename="?([^";]+)/.exec(String(headers['content-disposition']))?.[1] ?? 'download';
  return saveFile(name, String(headers['content-type']).replace(/;.*/, ''), data);
}

export async function callApi<Name extends CallName>(
  name: Name,
  input?: Input<Name>,
  { refetch = true, idempotencyKey, membershipId }: CallOptions = {},
): Promise<Outcome<Reply<Name>>> {
  const endpoint: Endpoint = api[name];
  const envelope = { idempotencyKey, ...(membershipId && { membershipId, viewAs: undefined }) };
  const outcome = await exchange(store, endpoint, (input ?? {}) as AnyInput, envelope);
  // A conflict or a missing record means that the screen is out of date, just as a success does.
  const changed = outcome.ok || [404, 409].includes(outcome.error.status);
  if (changed && refetch && endpoint.method !== 'GET') store.dispatch(reads.util.invalidateTags(['call']));
  if (!outcome.ok) return outcome;
  if (endpoint.reply === 'file') {
    const saved = await saveDownload(outcome.data).then(
      () => true,
      () => false,
    );
    if (!saved) return { ok: false, error: { code: 'not_saved', status: 0, details: {} } };
  }
  return { ok: true, data: outcome.data.data };
}

export function noteRefusal(code: string): void {
  heedRefusal(store, code);
}
