import { daysBetween } from '@agency/core/calendar/dates';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlanBanner } from '@/components/billing/PlanBanner';
import { FiguresBanner } from '@/components/portal/FiguresBanner';
import { Banner } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useFormat } from '@/hooks/use-format';
import { useOnline, useSession } from '@/hooks/use-session';
import { viewAsAgent } from '@/store/account';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { lossNoted } from '@/store/session';
import { isolate } from '@/utils/bidi';
import { startOver } from '@/utils/start-over';

const STALE_AFTER_DAYS = 2;

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const online = useOnline();
  const { user } = useSession();
  if (online || !user) return null;
  return <Banner tone="grey" icon="cloud-offline-outline" message={t('banners.offline')} />;
}

/** Says what became of a session or a membership that ended unasked, and where the user is now. */
export function LossBanner(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const loss = useAppSelector((state) => state.session.loss);
  const { membership } = useSession();
  if (!loss) return null;
  const close = { label: t('common.close'), onPress: () => dispatch(lossNoted(null)) };
  if (loss.of === 'session') return <Banner tone="amber" message={t('errors.unauthorized')} action={close} />;
  return (
    <Banner
      tone="amber"
      title={t(`banners.lost.${loss.cause}`, { agency: isolate(loss.agencyName) })}
      message={
        membership ? t('banners.nowIn', { agency: isolate(membership.agencyName) }) : t('banners.nowInNone')
      }
      action={close}
    />
  );
}

function ViewAsBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { viewingAs } = useAgency();
  if (!viewingAs) return null;

  function stop(): void {
    viewAsAgent(null);
    startOver('/team');
  }

  return (
    <Banner
      tone="blue"
      icon="eye-outline"
      message={t('banners.viewingAs', { name: isolate(viewingAs.name) })}
      action={{ label: t('banners.stopViewing'), onPress: stop }}
    />
  );
}

function StaleFiguresBanner(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { agency, isOwner, allows } = useAgency();
  const { figuresThrough, today, subscriptionState } = agency;
  if (
    subscriptionState === 'locked' ||
    figuresThrough === null ||
    daysBetween(figuresThrough, today) <= STALE_AFTER_DAYS
  )
    return null;
  const sameYear = figuresThrough.slice(0, 4) === today.slice(0, 4);
  const update = { label: t('banners.update'), onPress: () => router.navigate('/import') };
  return (
    <Banner
      tone="amber"
      icon="time-outline"
      message={t('banners.stale', {
        day: sameYear ? format.day(figuresThrough) : format.fullDay(figuresThrough),
      })}
      action={isOwner && allows('paid') ? update : undefined}
    />
  );
}

export function AgencyBanners(): ReactElement {
  return (
    <>
      <ViewAsBanner />
      <PlanBanner />
      <FiguresBanner />
      <StaleFiguresBanner />
    </>
  );
}
