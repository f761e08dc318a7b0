import { useUnstableGlobalHref, type Href } from 'expo-router';
import { Fragment, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useOptionalAgency } from '@/hooks/use-agency';
import { getAgency } from '@/store/agency';
import { readAgain } from '@/store/cached';
import { useAppSelector } from '@/store/hooks';
import type { Session } from '@/store/session';
import { needsMembership, verdictFor } from './route-access';
import { StartOver } from './StartOver';
import { Waiting } from './Waiting';

const MAILED_OR_SHARED = ['join', 'confirm'];

/** Whether the membership on screen has ended, and another has taken its place. */
function useLostMembership({ account, membershipId }: Session): boolean {
  const [shown, setShown] = useState(membershipId);
  const lost =
    shown !== null && membershipId !== null && !account?.memberships.some(({ id }) => id === shown);
  if (!lost && shown !== membershipId) setShown(membershipId);
  return lost;
}

/** Stands around every screen of the root stack. */
export function Gate({ route, children }: { route: string; children: ReactNode }): ReactNode {
  const session = useAppSelector((state) => state.session);
  const verdict = verdictFor(route, session, useOptionalAgency()?.agency);
  const orphaned = useLostMembership(session);
  if (verdict === 'show' && !needsMembership(route)) return children;
  // A screen, with whatever was typed into it, belongs to the membership that opened it, and closes with it.
  if (orphaned) return <StartOver href="/" />;
  if (verdict === 'show')
    return <Fragment key={`${session.membershipId} ${session.viewAs?.id}`}>{children}</Fragment>;
  if (verdict === 'wait') return <Waiting />;
  if (verdict === 'locked') return <Locked />;
  const keepsLink =
    session.token === null && route !== 'index' && (!session.ended || MAILED_OR_SHARED.includes(route));
  return <Detour href={verdict.redirect} keepsLink={keepsLink} />;
}

/** The stored agency may have been paid for since, so the server is asked before leaving for Plan. */
function Locked(): ReactElement {
  const [asked, setAsked] = useState(false);
  useEffect(() => void readAgain(getAgency).then(() => setAsked(true)), []);
  return asked ? <StartOver href="/plan" /> : <Waiting />;
}

function Detour({ href, keepsLink }: { href: Href; keepsLink: boolean }): ReactElement {
  const [wanted] = useState(useUnstableGlobalHref());
  return <StartOver href={href} remember={keepsLink ? wanted : null} />;
}
