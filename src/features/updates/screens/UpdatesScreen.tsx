import {EmptyState} from '../../../components/common/EmptyState';
import {PagedList} from '../../../components/common/PagedList';
import {Screen} from '../../../components/common/Screen';
import {Button} from '../../../components/ui/Button';
import {usePagedQuery} from '../../../hooks/usePagedQuery';
import {usePolling} from '../../../hooks/usePolling';
import type {TabProps} from '../../../navigation/types';
import {useApi} from '../../../store/context';
import {UpdateCard} from '../components/UpdateCard';

const DELIVERY_POLL_INTERVAL_MS = 3000;

export function UpdatesScreen({navigation}: TabProps<'Updates'>) {
  const query = usePagedQuery(useApi().updates.listUpdates, {query: {}});
  const isSending = query.items.some(({delivery}) => delivery.sending > 0);
  usePolling(query, isSending ? DELIVERY_POLL_INTERVAL_MS : null);

  return (
    <Screen
      title="Updates"
      subtitle="Short messages to your customers’ cards"
      footer={
        <Button
          label="Write an update"
          icon="pencil-outline"
          onPress={() => navigation.navigate('ComposeUpdate')}
        />
      }>
      <PagedList
        query={query}
        layout="cards"
        renderItem={update => <UpdateCard update={update} />}
        emptyState={
          <EmptyState
            icon="bullhorn-outline"
            title="No updates yet"
            message="Tell everyone what is new, invite back those you have not seen lately, or treat this month’s birthdays."
          />
        }
      />
    </Screen>
  );
}
