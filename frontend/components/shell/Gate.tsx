import { useFocusEffect, router, useUnstableGlobalHref, type Href } from 'expo-router';
import { useCallback } from 'react';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useOptionalAgency } from '@/hooks/use-agency';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { linkRemembered } from '@/store/session';
import { verdictFor } from '@/utils/route-access';
import { Waiting } from './Waiting';

const MAILED_OR_SHARED = ['join', 'confirm'];

/** Leaves no screen underneath to go back to. */
export function StartOver({ href, remember = null }: { href: Href; remember?: string | null }): null {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      if (remember) dispatch(linkRemembered(remember));
      if (router.canDismiss()) router.dismissAll();
      router.replace(href);
    }, [dispatch, href, remember]),
  );
  return null;
}

/** Stands around every screen of the root stack. */
export function Gate({ route, children }: { route: string; children: ReactNode }): ReactNode {
  const session = useAppSelector((state) => state.session);
  const verdict = verdictFor(route, session, useOptionalAgency()?.agency);
  if (verdict === 'show') return children;
  if (verdict === 'wait') return <Waiting />;
  const keepsLink =
    session.token === null && route !== 'index' && (!session.ended || MAILED_OR_SHARED.includes(route));
  return <Detour href={verdict.redirect} keepsLink={keepsLink} />;
}

function Detour({ href, keepsLink }: { href: Href; keepsLink: boolean }): ReactElement {
  const [wanted] = useState(useUnstableGlobalHref());
  return <StartOver href={href} remember={keepsLink ? wanted : null} />;
}
