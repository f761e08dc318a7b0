import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useAppDispatch } from '@/store/hooks';
import { unsavedBegan, unsavedEnded } from '@/store/unsaved';
import { DiscardDialog } from './ConfirmDialog';

/** While there is unsaved text, a browser asks before the page is closed or loaded again. */
export function useUnsavedText(dirty: boolean): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (!dirty) return;
    dispatch(unsavedBegan('forms'));
    return () => void dispatch(unsavedEnded('forms'));
  }, [dirty, dispatch]);
}

/** Asks before a screen with unsaved text is left, unless `allow` was called or `isDirtyNow` says that it is saved. */
export function useLeaveGuard(
  dirty: boolean,
  isDirtyNow?: () => boolean,
): { dialog: ReactNode; allow: () => void } {
  const navigation = useNavigation();
  const allowed = useRef(false);
  const [held, setHeld] = useState<NavigationAction | null>(null);

  useUnsavedText(dirty);
  usePreventRemove(dirty, ({ data }) =>
    allowed.current || isDirtyNow?.() === false ? navigation.dispatch(data.action) : setHeld(data.action),
  );

  return {
    dialog: held && (
      <DiscardDialog onDiscard={() => navigation.dispatch(held)} onClose={() => setHeld(null)} />
    ),
    allow: () => {
      allowed.current = true;
    },
  };
}
