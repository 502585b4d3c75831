import type {CounterCustomer} from '@stampwell/domain';
import {useEffect, useState} from 'react';
import {useLatestCallback} from '../../../hooks/useLatestCallback';
import {useActionStore, useApi} from '../../../store/context';
import {ignoreError} from '../../../utils/ignoreError';

/** The customer being served. They are looked up again when an action turns out to have been saved. */
export function useCounterCustomer(card: CounterCustomer) {
  const {lookUpCard} = useApi().counter;
  const [customer, setCustomer] = useState(card);
  const lastReport = useActionStore(state => state.reports.at(-1));

  const refreshCustomer = useLatestCallback(async () => {
    const refreshed = await lookUpCard({
      params: {numberOrMobile: customer.cardNumber},
    });
    // A result that has arrived meanwhile can be newer.
    setCustomer(current => (current === customer ? refreshed : current));
  });

  useEffect(() => {
    if (lastReport?.outcome.status === 'saved')
      refreshCustomer().catch(ignoreError);
  }, [lastReport, refreshCustomer]);

  return {customer, setCustomer};
}
