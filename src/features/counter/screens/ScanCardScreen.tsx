import type {CardLookup} from '@stampwell/domain';
import {useState} from 'react';
import {CustomerFlow} from '../components/customer/CustomerFlow';
import {CardScanner} from '../components/scanner/CardScanner';

/** Serving a customer is one route, so that no step waits for a transition or renders the stack. */
export function ScanCardScreen() {
  const [card, setCard] = useState<CardLookup>();
  return card ? (
    <CustomerFlow card={card} onFinish={() => setCard(undefined)} />
  ) : (
    <CardScanner onFound={setCard} />
  );
}
