import { planAllows } from '@agency/core/agency/subscription';
import type { Store } from '@agency/core/billing/purchases';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Notice, Properties, PropertyRow, Spinner, Text } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useOnline } from '@/hooks/use-session';
import { AttemptNotice } from './AttemptNotice';
import { SeatPicker } from './SeatPicker';
import { TestStoreSheet } from './TestStoreSheet';
import { useBilling } from './use-billing';

type OfferProps = { store: Store; onSubscribed?: () => void };

export function Offer({ store, onSubscribed }: OfferProps): ReactElement {
  const { t } = useTranslation();
  const { seatsPaid, seatsPending, seatsUsed, subscriptionState } = useAgency().agency;
  const { prices, reloadPrices, running, attempt, run, answerCheckout } = useBilling(store);
  const [picked, setPicked] = useState<number | null>(null);
  const online = useOnline();
  if (!prices) return <Spinner />;

  const subscribed = planAllows(subscriptionState, 'paid');
  const chosen = prices.find(({ seats }) => seats === (picked ?? seatsPaid)) ?? prices[0];
  const unable = !online || running !== null;
  const start: typeof run = async (task, work) => {
    const applied = await run(task, work);
    if (applied) onSubscribed?.();
    return applied;
  };
  const restore = (
    <Button
      variant="text"
      label={t('plan.restore')}
      loading={running === 'restore'}
      disabled={unable}
      onPress={() => start('restore', (billing) => billing.restore())}
    />
  );
  const notice = attempt && <AttemptNotice attempt={attempt} />;
  if (!chosen) {
    return (
      <Column>
        <Notice
          tone="red"
          message={t('plan.noPrices')}
          action={{ label: t('common.retry'), onPress: reloadPrices }}
        />
        {notice}
        {restore}
      </Column>
    );
  }

  const { seats, price } = chosen;
  const unchanged = subscribed && seats === seatsPaid;
  const buying = (offered: boolean): { loading: boolean; disabled: boolean; onPress: () => void } => ({
    loading: offered && running === 'purchase',
    disabled: unable || !offered,
    onPress: () => start('purchase', (billing) => billing.purchase(seats)),
  });
  return (
    <Column>
      <SeatPicker prices={prices} chosen={chosen} onChange={setPicked} disabled={running !== null} />
      <Properties>
        <PropertyRow
          total
          label={t(unchanged ? 'plan.currentPrice' : 'plan.price')}
          value={t('plan.perMonth', { price })}
        />
      </Properties>
      {!unchanged && seats < seatsUsed && <Notice tone="amber" message={t('plan.belowTeam')} />}
      {notice}
      {!subscribed && <Button label={t('plan.subscribe')} {...buying(true)} />}
      {subscribed && (
        <>
          <Button label={t('plan.add')} {...buying(seats > seatsPaid)} />
          {seatsPending !== null && unchanged ? (
            <Button variant="outlined" label={t('plan.keep')} {...buying(true)} />
          ) : (
            <Button
              variant="outlined"
              label={t('plan.reduce')}
              {...buying(seats < seatsPaid && seats !== seatsPending)}
            />
          )}
          <Text muted>{t('plan.timing')}</Text>
        </>
      )}
      <Text variant="caption">{t('plan.disclosure')}</Text>
      {restore}
      {answerCheckout && <TestStoreSheet order={chosen} onAnswer={answerCheckout} />}
    </Column>
  );
}
