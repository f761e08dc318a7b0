import { lazy, Suspense, type ComponentType, type ReactElement } from 'react';
import { useAgency } from '@/hooks/use-agency';
import type { OfferProps } from './UploadOffer';

// Most members never upload, so this is no part of the first download. Offline it could not be used anyway.
const UploadOffer = lazy<ComponentType<OfferProps>>(() =>
  import('./UploadOffer').catch(() => ({ default: () => null })),
);

/** Offers the owner or a deputy the upload while yesterday's figures are missing. Otherwise it draws nothing. */
export function UploadPrompt(props: OfferProps): ReactElement | null {
  const { agency, isOwner, allows } = useAgency();
  const mayUpload = (isOwner || agency.deputy) && allows(agency.figuresThrough === null ? 'edit' : 'paid');
  const syncs = agency.portalStatus === 'ok' || agency.portalStatus === 'syncing';
  return mayUpload && !syncs ? (
    <Suspense>
      <UploadOffer {...props} />
    </Suspense>
  ) : null;
}
