import type {Customer} from '@stampwell/domain';
import type {ReactElement} from 'react';
import {EmptyState} from '../../../components/common/EmptyState';
import {PagedList} from '../../../components/common/PagedList';
import {QueryPlaceholder} from '../../../components/common/QueryPlaceholder';
import {AppText} from '../../../components/ui/AppText';
import type {ButtonProps} from '../../../components/ui/Button';
import type {CustomerSearch} from '../hooks/useCustomerSearch';
import {CustomerRow} from './CustomerRow';

interface CustomerListProps {
  search: CustomerSearch;
  /** A customer to leave out. */
  excludedId?: string;
  /** Shown when the list is empty and nothing is searched for. */
  emptyState: ReactElement;
  noMatchAction?: ButtonProps;
  onSelect(customer: Customer): void;
}

export function CustomerList({
  search: {query, searchText, isCacheOnly},
  excludedId,
  emptyState,
  noMatchAction,
  onSelect,
}: CustomerListProps) {
  const items = query.items.filter(customer => customer.id !== excludedId);

  function renderEmptyState() {
    if (isCacheOnly) return <QueryPlaceholder query={query} />;
    if (!searchText) return emptyState;
    return (
      <EmptyState
        icon="account-search-outline"
        title="No match"
        message="Try a name, a card number, or a mobile or its last four digits."
        action={noMatchAction}
      />
    );
  }

  return (
    <PagedList
      // Each search starts at the top of its results.
      key={searchText}
      query={{...query, items}}
      header={
        isCacheOnly &&
        items.length > 0 && (
          <AppText variant="caption" color="textMuted">
            Showing only customers seen recently on this phone.
          </AppText>
        )
      }
      renderItem={customer => (
        <CustomerRow customer={customer} onPress={() => onSelect(customer)} />
      )}
      emptyState={renderEmptyState()}
    />
  );
}
