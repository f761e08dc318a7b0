import {
  HEADERS,
  pathOf,
  type Endpoint,
  type InputOf,
  type RefusalBody,
} from '@agency/core/contract/endpoint';
import { SOCKET_HEADER } from '@agency/core/live/api';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { Failure, Outcome } from './failure';
import { formOf, type PickedFile } from './files';
import { SERVER_URL } from './server';
import { newUuid } from './uuid';

/** The parts that a call has. Its query may be left out. */
export type Input<E extends Endpoint> = Omit<InputOf<E>, 'query'> &
  Partial<InputOf<E>> & { files?: PickedFile[] };

export interface AnyInput {
  params?: Record<string, unknown>;
  query?: object;
  body?: object;
  files?: PickedFile[];
}

export interface Envelope {
  token: string | null;
  membershipId: string | null;
  viewAs?: string;
  idempotencyKey?: string;
  etag?: string;
  /** The server does not tell this socket of the change, which its app knows of already. */
  socketId?: string;
}

const TIMEOUT_MS = { first: 15_000, second: 45_000, long: 300_000 };
const GATEWAY_FAILURES = [502, 503, 504];
const REFUSAL_CODE = /^[a-z_]+$/;

const client = axios.create({ baseURL: `${SERVER_URL}/api`, validateStatus: null });

function requestFor(endpoint: Endpoint, input: AnyInput, envelope: Envelope): AxiosRequestConfig {
  const writes = endpoint.method !== 'GET';
  return {
    method: endpoint.method,
    url: pathOf(endpoint, input.params),
    params: input.query,
    data: endpoint.upload ? formOf(input.files ?? []) : writes ? (input.body ?? {}) : undefined,
    responseType: endpoint.reply === 'file' ? 'arraybuffer' : 'json',
    headers: {
      Authorization: envelope.token && `Bearer ${envelope.token}`,
      'If-None-Match': envelope.etag,
      [HEADERS.membership]: envelope.membershipId,
      [HEADERS.viewAs]: envelope.viewAs,
      [HEADERS.idempotencyKey]: writes ? (envelope.idempotencyKey ?? newUuid()) : undefined,
      [SOCKET_HEADER]: envelope.socketId,
      ...(endpoint.upload && { 'Content-Type': 'multipart/form-data' }),
    },
  };
}

function failureOf({ status, data, headers }: AxiosResponse): Failure {
  const isJson = String(headers['content-type']).includes('json');
  const body: Partial<RefusalBody> = !isJson
    ? {}
    : data instanceof ArrayBuffer
      ? JSON.parse(new TextDecoder().decode(data))
      : data;
  if (REFUSAL_CODE.test(body.error ?? '')) {
    return { code: body.error as Failure['code'], status, details: body.details ?? {} };
  }
  // The answer is a proxy's.
  return {
    code: GATEWAY_FAILURES.includes(status) ? 'offline' : status === 413 ? 'too_large' : 'server_error',
    status,
    details: {},
  };
}

/** Tries twice when no answer comes. Both tries carry one idempotency key, so a write is done once. */
export async function send(
  endpoint: Endpoint,
  input: AnyInput,
  envelope: Envelope,
): Promise<Outcome<AxiosResponse>> {
  const request = requestFor(endpoint, input, envelope);
  const long = endpoint.slow || endpoint.upload || endpoint.reply === 'file';
  const attempt = (timeout: number): Promise<AxiosResponse | null> =>
    client.request({ ...request, timeout: long ? TIMEOUT_MS.long : timeout }).catch(() => null);

  const response = (await attempt(TIMEOUT_MS.first)) ?? (await attempt(TIMEOUT_MS.second));
  if (!response) return { ok: false, error: { code: 'offline', status: 0, details: {} } };
  if (response.status >= 400) return { ok: false, error: failureOf(response) };
  // A Wi-Fi sign-in page answers every address with 200 and its own HTML.
  if (endpoint.reply !== 'file' && response.status !== 304 && typeof response.data !== 'object') {
    return { ok: false, error: { code: 'offline', status: 0, details: {} } };
  }
  return { ok: true, data: response };
}
