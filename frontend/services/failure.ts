import type { RefusalCode } from '@agency/core/api';
import type { ParseKeys, TFunction } from 'i18next';

export interface Failure {
  code: RefusalCode | 'offline' | 'not_saved';
  /** 0 when no answer came. */
  status: number;
  details: Record<string, unknown>;
}

export type Outcome<Data> = { ok: true; data: Data } | { ok: false; error: Failure };

/** A `reason` or `what` among the details picks `errors.<code>_<value>` where that label exists. */
export function failureText(t: TFunction, { code, details }: Failure): string {
  // The annotation makes a refusal code without a label a compile error.
  const key: ParseKeys = `errors.${code}`;
  const values: Record<string, unknown> = {
    replace: details,
    count: details.count ?? details.minutes,
    context: details.reason ?? details.what ?? (details.megabytes ? 'megabytes' : undefined),
  };
  // A newer server may know codes that this app does not.
  return t([key, 'errors.server_error'], values);
}
