import type {QueryStatus} from '../../hooks/useQueryPages';
import {ConnectionError, describeError} from '../../services/api/errors';
import {EmptyState} from './EmptyState';
import {LoadingState} from './LoadingState';

interface QueryPlaceholderProps {
  query: QueryStatus;
}

/** The loading or error state of a query that has no data. */
export function QueryPlaceholder({query}: QueryPlaceholderProps) {
  const {error, isFetching, refresh} = query;
  if (!error) return <LoadingState />;

  const isConnectionError = error instanceof ConnectionError;
  return (
    <EmptyState
      icon={isConnectionError ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={isConnectionError ? 'warning' : 'danger'}
      title="Could not load this"
      message={describeError(error)}
      action={{
        label: 'Try again',
        variant: 'secondary',
        isLoading: isFetching,
        onPress: refresh,
      }}
    />
  );
}
