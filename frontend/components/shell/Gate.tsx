import { useUnstableGlobalHref, type Href } from 'expo-router';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useOptionalAgency } from '@/hooks/use-agency';
import { prefetch } from '@/store/cache';
import { useAppSelector } from '@/store/hooks';
import { verdictFor } from '@/utils/route-access';
import { StartOver } from './StartOver';
import { Waiting } from './Waiting';

const MAILED_OR_SHARED = ['join', 'confirm'];

/** Stands around every screen of the root stack. */
export function Gate({ route, children }: { route: string; children: ReactNode }): ReactNode {
  const session = useAppSelector((state) => state.session);
  const verdict = verdictFor(route, session, useOptionalAgency()?.agency);
  if (verdict === 'show') return children;
  if (verdict === 'wait') return <Waiting />;
  if (verdict === 'locked') return <Locked />;
  const keepsLink =
    session.token === null && route !== 'index' && (!session.ended || MAILED_OR_SHARED.includes(route));
  return <Detour href={verdict.redirect} keepsLink={keepsLink} />;
}

/** The stored agency may have been paid for since, so the server is asked before leaving for Plan. */
function Locked(): ReactElement {
  const [asked, setAsked] = useState(false);
  useEffect(() => void prefetch('getAgency').then(() => setAsked(true)), []);
  return asked ? <StartOver href="/plan" /> : <Waiting />;
}

function Detour({ href, keepsLink }: { href: Href; keepsLink: boolean }): ReactElement {
  const [wanted] = useState(useUnstableGlobalHref());
  return <StartOver href={href} remember={keepsLink ? wanted : null} />;
}
