import type {ReactNode} from 'react';
import type {Query} from '../../hooks/useQuery';
import {QueryPlaceholder} from './QueryPlaceholder';
import {ScrollContent} from './ScrollContent';
import {StaleBanner} from './StaleBanner';

interface QueryViewProps<Data> {
  query: Query<Data>;
  /** Scrolls with the content, and is shown in every state. */
  header?: ReactNode;
  children(data: Data): ReactNode;
}

/** The scrolling body of a `Screen` for one query, with its loading, error and stale states. */
export function QueryView<Data>({
  query,
  header,
  children,
}: QueryViewProps<Data>) {
  return (
    <>
      <StaleBanner query={query} />
      <ScrollContent onRefresh={query.refresh}>
        {header}
        {query.data === undefined ? (
          <QueryPlaceholder query={query} />
        ) : (
          children(query.data)
        )}
      </ScrollContent>
    </>
  );
}
