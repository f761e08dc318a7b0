import { useUnstableGlobalHref, type Href } from 'expo-router';
import { Fragment, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useOptionalAgency } from '@/hooks/use-agency';
import { useSession } from '@/hooks/use-session';
import { getAgency } from '@/store/agency';
import { readAgain } from '@/store/cached';
import { useAppSelector } from '@/store/hooks';
import { needsMembership, verdictFor } from './route-access';
import { StartOver } from './StartOver';
import { Waiting } from './Waiting';

const MAILED_OR_SHARED = ['join', 'confirm'];

/** Stands around every screen of the root stack. */
export function Gate({ route, children }: { route: string; children: ReactNode }): ReactNode {
  const session = useAppSelector((state) => state.session);
  const verdict = verdictFor(route, session, useOptionalAgency()?.agency);
  if (verdict === 'show') return needsMembership(route) ? <OwnedScreen>{children}</OwnedScreen> : children;
  if (verdict === 'wait') return <Waiting />;
  if (verdict === 'locked') return <Locked />;
  const keepsLink =
    session.token === null && route !== 'index' && (!session.ended || MAILED_OR_SHARED.includes(route));
  return <Detour href={verdict.redirect} keepsLink={keepsLink} />;
}

/** A screen, with whatever was typed into it, belongs to the membership that opened it, and closes with it. */
function OwnedScreen({ children }: { children: ReactNode }): ReactElement {
  const { memberships, membership, viewAs } = useSession();
  const [openedBy, setOpenedBy] = useState(membership?.id);
  if (!memberships.some(({ id }) => id === openedBy)) return <StartOver href="/" />;
  if (openedBy !== membership?.id) setOpenedBy(membership?.id);
  return <Fragment key={`${membership?.id} ${viewAs?.id}`}>{children}</Fragment>;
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
