import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureNotice, Notice } from '@/components/ui';
import { ServerFailure } from './open-billing';
import type { Attempt } from './use-billing';

type AttemptNoticeProps = { attempt: Attempt };

const TONES = {
  applied: 'green',
  cancelled: 'grey',
  nothing_found: 'grey',
  pending: 'amber',
  payment_due: 'amber',
  other_account: 'amber',
  unverified: 'amber',
  refused: 'red',
  failed: 'red',
} as const;

/** Sending the receipt again cannot mend these. */
const LASTING = ['purchase_taken', 'invalid_receipt', 'store_not_accepted'];

export function AttemptNotice({ attempt }: AttemptNoticeProps): ReactElement {
  const { t } = useTranslation();
  const failure = 'error' in attempt && attempt.error instanceof ServerFailure ? attempt.error.failure : null;
  if (failure && (attempt.status === 'failed' || LASTING.includes(failure.code)))
    return <FailureNotice error={failure} />;
  return <Notice tone={TONES[attempt.status]} message={t(`plan.outcome.${attempt.status}`)} />;
}
