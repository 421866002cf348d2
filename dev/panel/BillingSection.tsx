import type { ReactNode } from 'react';
import {
  approvePendingPurchase,
  expireSubscription,
  grantSubscription,
  isStoreReachable,
  managementOpenCount,
  PURCHASE_OUTCOMES,
  purchaseOutcome,
  storeRecord,
} from '../services/devBilling';
import { PanelButton, Section, StateSelect, useDevState } from './controls';

export function BillingSection(): ReactNode {
  const record = useDevState(storeRecord);
  const openCount = useDevState(managementOpenCount);
  return (
    <Section title="App store">
      <PanelButton label="Grant Plus" onClick={grantSubscription} />
      <PanelButton label="Expire Plus" onClick={expireSubscription} />
      {record.kind === 'pending' && (
        <PanelButton label="Approve the pending purchase" onClick={approvePendingPurchase} />
      )}
      <StateSelect label="Next purchase" state={purchaseOutcome} options={PURCHASE_OUTCOMES} />
      <StateSelect label="Store reachable" state={isStoreReachable} options={[true, false]} />
      {openCount > 0 && <p>Times the app opened the store’s subscription page: {openCount}</p>}
    </Section>
  );
}
