import { useState, type ComponentProps, type ReactElement } from 'react';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';

type Props = Pick<ComponentProps<typeof Button>, 'label' | 'variant' | 'icon' | 'compact' | 'disabled'> & {
  /** The question; the label unless given. */
  title?: string;
  message?: string;
  onConfirm: () => unknown;
};

/** A button for something that cannot be taken back, so it asks first. */
export function ConfirmButton({ title, message, onConfirm, ...button }: Props): ReactElement {
  const [stage, setStage] = useState<'idle' | 'asking' | 'working'>('idle');

  async function confirm(): Promise<void> {
    setStage('working');
    await onConfirm();
    setStage('idle');
  }

  return (
    <>
      <Button {...button} onPress={() => setStage('asking')} />
      {stage !== 'idle' && (
        <ConfirmDialog
          title={title ?? button.label}
          message={message}
          confirmLabel={button.label}
          danger
          loading={stage === 'working'}
          onConfirm={confirm}
          onClose={() => setStage('idle')}
        />
      )}
    </>
  );
}
