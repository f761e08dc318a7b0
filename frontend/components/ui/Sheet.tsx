import { useState, type ReactElement } from 'react';
import { DiscardDialog } from './ConfirmDialog';
import { Overlay, type OverlayProps } from './Overlay';

export function Sheet({
  dirty = false,
  onClose,
  children,
  ...rest
}: OverlayProps & { dirty?: boolean }): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <Overlay {...rest} onClose={dirty ? () => setAsking(true) : onClose}>
      {children}
      {asking && <DiscardDialog onDiscard={onClose} onClose={() => setAsking(false)} />}
    </Overlay>
  );
}
