import { planAllows } from '@agency/core/agency/subscription';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Properties, PropertyRow, Tag, Text } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useRead } from '@/hooks/use-read';
import { useFormat } from '@/hooks/use-format';
import { getSubscription } from './endpoints';
import { STORE_PAGES } from './open-billing';
import { LinkButton } from './LinkButton';

const TONES = {
  none: 'grey',
  active: 'green',
  grace: 'amber',
  lapsed_readonly: 'amber',
  locked: 'red',
} as const;

export function PlanSummary(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { agency, isOwner } = useAgency();
  const details = useRead(getSubscription, undefined, { skip: !isOwner }).data;
  const {
    subscriptionState: state,
    seatsPaid,
    seatsPending,
    seatsUsed,
    renewsAt,
    lapsedAt,
    locksAt,
  } = agency;
  const subscribed = planAllows(state, 'paid');
  const seller = details?.source && STORE_PAGES[details.source];

  return (
    <Card
      title={t('plan.current')}
      icon="card-outline"
      action={<Tag tone={TONES[state]} label={t(`plan.state.${state}`)} />}
    >
      {state !== 'active' && <Text>{t(isOwner ? `plan.explain.${state}` : 'plan.explain.agent')}</Text>}
      {state !== 'none' && (
        <Properties>
          {subscribed && <PropertyRow label={t('plan.seats')} value={format.number(seatsPaid)} />}
          {subscribed && <PropertyRow label={t('plan.seatsUsed')} value={format.number(seatsUsed)} />}
          {seatsPending !== null && (
            <PropertyRow label={t('plan.seatsPending')} value={format.number(seatsPending)} />
          )}
          {state === 'active' && details && (
            <PropertyRow
              label={t(details.renews ? 'plan.renewsOn' : 'plan.endsOn')}
              value={format.date(renewsAt)}
            />
          )}
          {lapsedAt && <PropertyRow label={t('plan.endedOn')} value={format.date(lapsedAt)} />}
          {state === 'lapsed_readonly' && (
            <PropertyRow label={t('plan.locksOn')} value={format.date(locksAt)} />
          )}
        </Properties>
      )}
      {details?.sandbox && subscribed && <Text variant="caption">{t('plan.sandbox')}</Text>}
      {seller && <LinkButton label={t('plan.manage', { store: seller.name })} url={seller.manageUrl} />}
    </Card>
  );
}
