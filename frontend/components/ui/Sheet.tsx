import { useState, type ReactElement } from 'react';
import { DiscardDialog } from './ConfirmDialog';
import { Overlay, type OverlayProps } from './Overlay';
import { useUnsavedText } from './use-leave-guard';

export function Sheet({
  dirty = false,
  onClose,
  children,
  ...rest
}: OverlayProps & { dirty?: boolean }): ReactElement {
  const [asking, setAsking] = useState(false);
  useUnsavedText(dirty);
  return (
    <Overlay {...rest} onClose={dirty ? () => setAsking(true) : onClose}>
      {children}
      {asking && <DiscardDialog onDiscard={onClose} onClose={() => setAsking(false)} />}
    </Overlay>
  );
}
