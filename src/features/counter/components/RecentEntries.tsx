import type {Page, RecentEntry} from '@stampwell/domain';
import {QueryPlaceholder} from '../../../components/common/QueryPlaceholder';
import {ListCard} from '../../../components/ui/ListCard';
import {ListRow} from '../../../components/ui/ListRow';
import type {Query} from '../../../hooks/useQuery';
import {RecentEntryRow} from './RecentEntryRow';

interface RecentEntriesProps {
  query: Query<Page<RecentEntry>>;
}

export function RecentEntries({query}: RecentEntriesProps) {
  const {data, updatedAt = 0} = query;
  if (!data) return <QueryPlaceholder query={query} />;

  return (
    <ListCard>
      {data.items.length === 0 && (
        <ListRow
          icon="history"
          iconTone="neutral"
          title="Nothing yet"
          subtitle="Scan a card. What you record appears here, with two minutes to undo it."
        />
      )}
      {data.items.map(entry => (
        <RecentEntryRow key={entry.id} entry={entry} fetchedAt={updatedAt} />
      ))}
    </ListCard>
  );
}
