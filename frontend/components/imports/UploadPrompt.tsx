import type { ReactElement } from 'react';
import { Deferred } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { UploadOffer, type OfferProps } from './UploadOffer';

/** Offers the owner or a deputy the upload while yesterday's figures are missing. Otherwise it draws nothing. */
export function UploadPrompt(props: OfferProps): ReactElement | null {
  const { agency, isOwner, allows } = useAgency();
  const mayUpload = (isOwner || agency.deputy) && allows(agency.figuresThrough === null ? 'edit' : 'paid');
  const syncs = agency.portalStatus === 'ok' || agency.portalStatus === 'syncing';
  return mayUpload && !syncs ? (
    <Deferred>
      <UploadOffer {...props} />
    </Deferred>
  ) : null;
}
