import {SearchBox} from '../../../components/ui/SearchBox';
import type {CustomerSearch} from '../hooks/useCustomerSearch';

interface CustomerSearchBoxProps {
  search: CustomerSearch;
}

export function CustomerSearchBox({search}: CustomerSearchBoxProps) {
  return (
    <SearchBox
      label="Search customers"
      placeholder="Name, mobile or card number"
      value={search.typedText}
      isSearching={search.searchText !== '' && search.query.isFetching}
      onChangeText={search.setTypedText}
    />
  );
}
