import { useFocusEffect, type Href } from 'expo-router';
import { useCallback } from 'react';
import { useAppDispatch } from '@/store/hooks';
import { linkRemembered } from '@/store/session';
import { startOver } from '@/utils/start-over';

type Props = {
  href: Href;
  /** A link to open after signing in. */
  remember?: string | null;
};

export function StartOver({ href, remember = null }: Props): null {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      if (remember) dispatch(linkRemembered(remember));
      startOver(href);
    }, [dispatch, href, remember]),
  );
  return null;
}
