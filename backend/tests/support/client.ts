import assert from 'node:assert/strict';
import { api, type Api } from '@agency/core/api';
import { HEADERS, pathOf, type InputOf, type ReplyOf } from '@agency/core/contract/endpoint';

interface Extras {
  headers?: Record<string, string>;
  /** Sent as multipart `file` fields. */
  files?: { name: string; bytes: Uint8Array | string }[];
}

type Input<Name extends keyof Api> = Partial<InputOf<Api[Name]>> & Extras;

interface Identity {
  token?: string;
  membershipId?: string;
  viewAs?: string;
}

function bodyOf({ body, files }) {
  if (!files)
    return { body: body === undefined ? undefined : JSON.stringify(body), type: body !== undefined };
  const form = new FormData();
  for (const { name, bytes } of files) form.append('file', new Blob([bytes]), name);
  return { body: form, type: false };
}

/** The bare HTTP request for a call. */
export function request(server: { url: string }, identity: Identity, name: keyof Api, input = {}) {
  const endpoint = api[name];
  const query = new URLSearchParams(
    Object.entries(input.query ?? {}).filter(([, value]) => value !== undefined),
  );
  const { body, type } = bodyOf(input);
  const headers = {
    ...(type && { 'content-type': 'application/json' }),
    ...(identity.token && { authorization: `Bearer ${identity.token}` }),
    ...(identity.membershipId && { [HEADERS.membership]: identity.membershipId }),
    ...(identity.viewAs && { [HEADERS.viewAs]: identity.viewAs }),
    ...input.headers,
  };
  const url = `${server.url}/api${pathOf(endpoint, input.params)}${query.size > 0 ? `?${query}` : ''}`;
  return fetch(url, { method: endpoint.method, headers, body });
}

/** Calls the API over real HTTP, as `identity`. */
export function clientFor(server: { url: string }, identity: Identity = {}) {
  /** Any outcome: `{ status, body, text, bytes, headers }`. */
  async function send<Name extends keyof Api>(name: Name, input: Input<Name> = {}) {
    const endpoint = api[name];
    const response = await request(server, identity, name, input);
    const bytes = Buffer.from(await response.arrayBuffer());
    const text = bytes.toString();
    const isJson = text !== '' && response.headers.get('content-type')?.includes('json');
    const parsed = isJson ? JSON.parse(text) : undefined;
    if (response.ok && endpoint.reply !== 'file') {
      // Parsing strips unknown fields, so this also catches a field that the contract does not promise.
      assert.deepEqual(parsed, endpoint.reply.parse(parsed), `${name} answered outside its contract`);
    }
    return { status: response.status, body: parsed, text, bytes, headers: response.headers };
  }

  /** The reply of a call that must succeed. */
  async function call<Name extends keyof Api>(name: Name, input?: Input<Name>): Promise<ReplyOf<Api[Name]>> {
    const { status, body, text } = await send(name, input);
    assert.ok(status < 300, `${name} answered ${status}: ${text}`);
    return body;
  }

  /** Such as `'404 not_found'`, or `'200'` when the call went through. */
  async function outcome<Name extends keyof Api>(name: Name, input?: Input<Name>) {
    const { status, body } = await send(name, input);
    return status < 400 ? `${status}` : `${status} ${body?.error}`;
  }

  return { ...identity, send, call, outcome };
}
