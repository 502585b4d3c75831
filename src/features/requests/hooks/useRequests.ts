import {usePagedQuery} from '../../../hooks/usePagedQuery';
import {useApi} from '../../../store/context';

/** The waiting bills. The tab's badge and the list share this query, so they always agree. */
export function useRequests() {
  return usePagedQuery(useApi().requests.listRequests, {query: {}});
}
