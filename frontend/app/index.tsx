import { opensOnSetup } from '@agency/core/setup/steps';
import type { Href } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { StartOver } from '@/components/shell/StartOver';
import { Waiting } from '@/components/shell/Waiting';
import { useOptionalAgency } from '@/hooks/use-agency';
import { useSession } from '@/hooks/use-session';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { linkRemembered } from '@/store/session';

export default function StartScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { membership } = useSession();
  const view = useOptionalAgency();
  const [link] = useState(useAppSelector((state) => state.session.pendingLink));

  useEffect(() => void dispatch(linkRemembered(null)), [dispatch]);

  if (link) return <StartOver href={link as Href} />;
  if (!membership) return <StartOver href="/role" />;
  if (!view) return <Waiting />;
  return <StartOver href={opensOnSetup(view.agency) ? '/setup' : '/today'} />;
}
