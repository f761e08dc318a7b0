import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { DiscardDialog } from '@/components/ui/ConfirmDialog';

/** Asks before a screen with unsaved text is left. */
export function useLeaveGuard(dirty: boolean): { dialog: ReactNode; allow: () => void } {
  const navigation = useNavigation();
  const allowed = useRef(false);
  const [held, setHeld] = useState<NavigationAction | null>(null);

  usePreventRemove(dirty, ({ data }) =>
    allowed.current ? navigation.dispatch(data.action) : setHeld(data.action),
  );

  useEffect(() => {
    if (Platform.OS !== 'web' || !dirty) return;
    const ask = (event: Event): void => {
      if (!allowed.current) event.preventDefault();
    };
    addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  }, [dirty]);

  return {
    dialog: held && (
      <DiscardDialog onDiscard={() => navigation.dispatch(held)} onClose={() => setHeld(null)} />
    ),
    allow: () => {
      allowed.current = true;
    },
  };
}
