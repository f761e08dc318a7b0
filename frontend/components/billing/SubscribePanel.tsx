import type { SubscriptionDetails } from '@agency/core/billing/api';
import { planAllows } from '@agency/core/agency/subscription';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Loaded, Notice, Row } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useRead } from '@/hooks/use-read';
import { getSubscription } from './endpoints';
import { STORE_PAGES, storeAmong } from './open-billing';
import { LinkButton } from './LinkButton';
import { Offer } from './Offer';

type SubscribePanelProps = { onSubscribed?: () => void };

/** Prices and buying, for the owner. Where this build cannot sell, it says where to go. */
export function SubscribePanel({ onSubscribed }: SubscribePanelProps): ReactElement {
  const { t } = useTranslation();
  const { agency } = useAgency();
  const subscription = useRead(getSubscription);

  function offerFor({ stores, source }: SubscriptionDetails): ReactElement {
    const store = storeAmong(stores);
    const seller = source && planAllows(agency.subscriptionState, 'paid') && STORE_PAGES[source];
    // Buying from a second store would charge for two plans.
    if (seller && source !== store)
      return <Notice message={t('plan.changeInStore', { store: seller.name })} />;
    if (!store) return <Notice message={t(stores.length > 0 ? 'plan.buyOnPhone' : 'plan.askOperator')} />;
    return <Offer store={store} onSubscribed={onSubscribed} />;
  }

  return (
    <Loaded query={subscription}>
      {(details) => (
        <Column>
          {offerFor(details)}
          {(details.termsUrl || details.privacyUrl) && (
            <Row wrap spread>
              {details.termsUrl && <LinkButton label={t('plan.terms')} url={details.termsUrl} />}
              {details.privacyUrl && <LinkButton label={t('plan.privacy')} url={details.privacyUrl} />}
            </Row>
          )}
        </Column>
      )}
    </Loaded>
  );
}
