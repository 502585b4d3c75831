import {useState} from 'react';
import {EmptyState} from '../../../components/common/EmptyState';
import {PagedList} from '../../../components/common/PagedList';
import {Screen} from '../../../components/common/Screen';
import {SegmentedControl} from '../../../components/ui/SegmentedControl';
import {useOpenWebsite} from '../../../hooks/useOpenWebsite';
import {usePagedQuery} from '../../../hooks/usePagedQuery';
import type {TabProps} from '../../../navigation/types';
import {useApi} from '../../../store/context';
import {EventCard} from '../components/EventCard';

const PERIOD_OPTIONS = [
  {value: 'upcoming', label: 'Upcoming'},
  {value: 'past', label: 'Past'},
] as const;
type Period = (typeof PERIOD_OPTIONS)[number]['value'];

export function EventsScreen({navigation}: TabProps<'Events'>) {
  const openWebsite = useOpenWebsite();
  const [period, setPeriod] = useState<Period>('upcoming');
  const query = usePagedQuery(useApi().events.listEvents, {query: {period}});

  return (
    <Screen title="Events" subtitle="Who is coming, and who has arrived">
      <PagedList
        query={query}
        layout="cards"
        header={
          <SegmentedControl
            label="Period"
            options={PERIOD_OPTIONS}
            value={period}
            onChange={setPeriod}
          />
        }
        renderItem={event => (
          <EventCard
            event={event}
            onPress={() =>
              navigation.navigate('GuestList', {
                eventId: event.id,
                title: event.title,
              })
            }
          />
        )}
        emptyState={
          period === 'upcoming' ? (
            <EmptyState
              icon="calendar-star-outline"
              title="No upcoming events"
              message="Create an event on the website and share its link. Its guest list appears here."
              action={{
                label: 'Open the website',
                icon: 'open-in-new',
                variant: 'secondary',
                onPress: openWebsite,
              }}
            />
          ) : (
            <EmptyState
              icon="calendar-check-outline"
              title="No past events"
              message="An event moves here the morning after it ends, with a record of who came."
            />
          )
        }
      />
    </Screen>
  );
}
