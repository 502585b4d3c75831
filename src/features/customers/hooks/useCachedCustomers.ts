import type {Customer} from '@stampwell/domain';
import {useMemo} from 'react';
import {useCachedPages} from '../../../hooks/useCachedPages';
import {useApi} from '../../../store/context';

interface CachedCustomer {
  customer: Customer;
  /** Epoch milliseconds. */
  updatedAt: number;
}

/** The newest copy of each customer in any cached list or search, by id. */
export function useCachedCustomers(): Map<string, CachedCustomer> {
  const cachedPages = useCachedPages(useApi().customers.listCustomers);
  return useMemo(
    () =>
      new Map(
        cachedPages.flatMap(({page, updatedAt}) =>
          page.items.map(customer => [customer.id, {customer, updatedAt}]),
        ),
      ),
    [cachedPages],
  );
}
