import type { z } from 'zod';

/** One call of the API. The server validates with it, the app is typed by it, and OpenAPI is made from it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below `/api`, with `:name` for each of `params`. */
  path: string;
  summary: string;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The request is multipart, with one or more `file` fields. */
  upload?: true;
  /** Its answer can take minutes. */
  slow?: true;
  /** JSON of this shape, or a download. */
  reply: z.ZodType | 'file';
}

export type Endpoints = Record<string, Endpoint>;

/** Refusal codes with their HTTP status. The app translates each code. */
export type Refusals = Record<string, number>;

type Part = 'params' | 'query' | 'body';

/** What a caller sends. */
export type InputOf<E extends Endpoint> = { [P in Part & keyof E]: z.input<E[P]> };

/** What a handler receives. */
export type ParsedOf<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };

export type ReplyOf<E extends Endpoint> = E['reply'] extends z.ZodType ? z.output<E['reply']> : never;

export interface RefusalBody<Code extends string = string> {
  error: Code;
  /** The cause in English, for outside programs and logs. */
  message: string;
  /** Values that a translation or a screen needs, such as a limit or the current target. */
  details?: Record<string, unknown>;
}

export const HEADERS = {
  /** The membership a user acts through. Optional for a user with one. */
  membership: 'x-membership',
  /** An agent's membership: the owner sees what that agent sees, and cannot write. */
  viewAs: 'x-view-as',
  /** A write sent again with the same key is answered again but not done again. */
  idempotencyKey: 'idempotency-key',
} as const;

/** The endpoint's path with its parameters filled in. */
export function pathOf(endpoint: Endpoint, params: Record<string, unknown> = {}): string {
  return endpoint.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
}
