import type {CustomerDetail, Page, Transaction} from '@stampwell/domain';
import {type PagedQuery, usePagedQuery} from '../../../hooks/usePagedQuery';
import {useApi} from '../../../store/context';

interface HistoryInput {
  params: {id: string};
  query: {cursor?: string};
}

interface HistoryPage extends Page<Transaction> {
  /** Set on the first page. */
  customer?: CustomerDetail;
}

/** A customer and their paged history as one query, so that the balance and the entries refresh together. */
export function useCustomerDetail(customerId: string): {
  detail: CustomerDetail | undefined;
  query: PagedQuery<Transaction>;
} {
  const {getCustomer, listHistory} = useApi().customers;

  async function fetchPage({
    params,
    query,
  }: HistoryInput): Promise<HistoryPage> {
    if (query.cursor) return listHistory({params, query});
    const customer = await getCustomer({params});
    return {
      customer,
      items: customer.history,
      nextCursor: customer.historyCursor,
    };
  }

  const query = usePagedQuery(Object.assign(fetchPage, {id: getCustomer.id}), {
    params: {id: customerId},
    query: {},
  });
  return {detail: query.data?.customer, query};
}
