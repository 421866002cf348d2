import { describeBillingResult, type BillingResult } from '@quiltday/core/subscription/billingResult';
import { describeOffer, type Offer, type PlanId } from '@quiltday/core/subscription/offer';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { OptionButton } from '../../components/OptionButton';
import { QueryView } from '../../components/QueryView';
import { Caption } from '../../components/Text';
import { showToast } from '../../components/toasts';
import { useOffers, usePurchasePlan, useRestorePurchases } from '../../hooks/subscription';

interface OfferListProps {
  offers: readonly Offer[];
  isBusy: boolean;
  onPurchase: (planId: PlanId) => void;
}

function OfferList({ offers, isBusy, onPurchase }: OfferListProps): ReactNode {
  const [planId, setPlanId] = useState<PlanId>();
  const selectedOffer = offers.find((offer) => offer.planId === planId) ?? offers[0];
  if (!selectedOffer) return <Notice text="Quiltday Plus is not on sale in your store just now." />;
  const { buttonLabel, terms } = describeOffer(selectedOffer);
  return (
    <>
      <Column role="radiogroup" aria-label="Plan">
        {offers.map((offer) => {
          const { title, price } = describeOffer(offer);
          return (
            <OptionButton
              key={offer.planId}
              label={title}
              detail={price}
              isSelected={offer === selectedOffer}
              onPress={() => setPlanId(offer.planId)}
            />
          );
        })}
      </Column>
      <Button label={buttonLabel} isBusy={isBusy} onPress={() => onPurchase(selectedOffer.planId)} />
      <Caption>{terms}</Caption>
    </>
  );
}

export function OfferPicker(): ReactNode {
  const navigation = useNavigation();
  const query = useOffers();
  const [message, setMessage] = useState<string | null>(null);

  function handleResult(result: BillingResult): void {
    const text = describeBillingResult(result);
    if (result.kind !== 'active') return setMessage(text);
    if (text !== null) showToast(text);
    if (navigation.isFocused()) navigation.goBack();
  }
  const purchase = usePurchasePlan(handleResult);
  const restore = useRestorePurchases(handleResult);

  return (
    <>
      <QueryView query={query}>
        {(result) =>
          result.kind === 'ready' ? (
            <OfferList offers={result.offers} isBusy={purchase.isPending} onPurchase={purchase.run} />
          ) : (
            <Card>
              <Notice
                tone="caution"
                text="We could not get the prices from the store. Check your connection."
              />
              <Button
                variant="soft"
                label="Retry"
                isBusy={query.isFetching}
                onPress={() => void query.refetch()}
              />
            </Card>
          )
        }
      </QueryView>
      {message !== null && (
        <Card role="alert">
          <Notice tone="caution" text={message} />
        </Card>
      )}
      <Button
        variant="soft"
        label="Restore purchase"
        disabled={purchase.isPending}
        isBusy={restore.isPending}
        onPress={restore.run}
      />
    </>
  );
}
