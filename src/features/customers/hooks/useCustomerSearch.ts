import type {Customer} from '@stampwell/domain';
import {type PagedQuery, usePagedQuery} from '../../../hooks/usePagedQuery';
import {useSearchText} from '../../../hooks/useSearchText';
import {ConnectionError} from '../../../services/api/errors';
import {useApi, useBrand} from '../../../store/context';
import {matchCustomer} from '../matchCustomer';
import {useCachedCustomers} from './useCachedCustomers';

export interface CustomerSearch {
  typedText: string;
  setTypedText(text: string): void;
  /** The text that was last searched for. It is empty for the whole list. */
  searchText: string;
  /** `total` counts all of the brand's customers. */
  query: PagedQuery<Customer, {total?: number}>;
  /** The server did not respond, so only the customers cached on the phone were searched. */
  isCacheOnly: boolean;
}

/** Searches as the user types. Each text is its own query, so a slow response cannot replace a newer one. */
export function useCustomerSearch(): CustomerSearch {
  const {country} = useBrand();
  const cachedCustomers = useCachedCustomers();
  const {typedText, setTypedText, searchText} = useSearchText();
  const serverQuery = usePagedQuery(
    useApi().customers.listCustomers,
    {query: {q: searchText}},
    {keepsPreviousData: true},
  );

  function searchCache(): CustomerSearch['query'] {
    const matches = [...cachedCustomers.values()].filter(({customer}) =>
      matchCustomer(customer, searchText, country),
    );
    const updateTimes = matches.map(match => match.updatedAt);
    return {
      ...serverQuery,
      data: {},
      items: matches.map(match => match.customer),
      updatedAt: matches.length > 0 ? Math.min(...updateTimes) : undefined,
    };
  }

  const isCacheOnly =
    serverQuery.error instanceof ConnectionError &&
    !serverQuery.data &&
    cachedCustomers.size > 0;
  const query = isCacheOnly ? searchCache() : serverQuery;
  return {typedText, setTypedText, searchText, query, isCacheOnly};
}
