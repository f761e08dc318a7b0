import { api, REFUSALS, type Api } from '@agency/core/api';
import {
  HEADERS,
  pathOf,
  type Endpoint,
  type InputOf,
  type RefusalBody,
  type ReplyOf,
} from '@agency/core/contract/endpoint';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { Failure, Outcome } from './failure';
import { formOf, type PickedFile } from './files';
import { SERVER_URL } from './server';
import { newUuid } from './uuid';

export type CallName = keyof Api;
export type ReadName = { [Name in CallName]: Api[Name]['method'] extends 'GET' ? Name : never }[CallName];
export type Reply<Name extends CallName> = ReplyOf<Api[Name]>;
export type Input<Name extends CallName> = Omit<InputOf<Api[Name]>, 'query'> &
  Partial<InputOf<Api[Name]>> & { files?: PickedFile[] };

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
}

const TIMEOUT_MS = { first: 15_000, second: 45_000, file: 180_000 };
const GATEWAY_FAILURES = [502, 503, 504];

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
  if (body.error !== undefined && body.error in REFUSALS) {
    return { code: body.error as Failure['code'], status, details: body.details ?? {} };
  }
  // The answer is a proxy's, or a newer server's.
  return {
    code: GATEWAY_FAILURES.includes(status) ? 'offline' : status === 413 ? 'too_large' : 'server_error',
    status,
    details: {},
  };
}

/** Tries twice when no answer comes. Both tries carry one idempotency key, so a write is done once. */
export async function send(
  name: CallName,
  input: AnyInput,
  envelope: Envelope,
): Promise<Outcome<AxiosResponse>> {
  const endpoint: Endpoint = api[name];
  const request = requestFor(endpoint, input, envelope);
  const long = endpoint.upload || endpoint.reply === 'file';
  const attempt = (timeout: number): Promise<AxiosResponse | null> =>
    client.request({ ...request, timeout: long ? TIMEOUT_MS.file : timeout }).catch(() => null);

  const response = (await attempt(TIMEOUT_MS.first)) ?? (await attempt(TIMEOUT_MS.second));
  if (!response) return { ok: false, error: { code: 'offline', status: 0, details: {} } };
  if (response.status >= 400) return { ok: false, error: failureOf(response) };
  // A Wi-Fi sign-in page answers every address with 200 and its own HTML.
  if (endpoint.reply !== 'file' && response.status !== 304 && typeof response.data !== 'object') {
    return { ok: false, error: { code: 'offline', status: 0, details: {} } };
  }
  return { ok: true, data: response };
}
