import type {Ticket, TicketState} from '@stampwell/domain';
import {useState} from 'react';
import {ActionNotice} from '../../../components/common/ActionNotice';
import {EmptyState} from '../../../components/common/EmptyState';
import {PagedList} from '../../../components/common/PagedList';
import {Screen} from '../../../components/common/Screen';
import type {IconButtonProps} from '../../../components/ui/IconButton';
import {Notice} from '../../../components/ui/Notice';
import {SearchBox} from '../../../components/ui/SearchBox';
import {useDoubleTapGuard} from '../../../hooks/useDoubleTapGuard';
import {usePagedQuery} from '../../../hooks/usePagedQuery';
import {useSearchText} from '../../../hooks/useSearchText';
import type {RouteProps} from '../../../navigation/types';
import {useApi, useServices} from '../../../store/context';
import {GuestListHeader} from '../components/GuestListHeader';
import {GuestRow} from '../components/GuestRow';
import {UndoCheckInDialog} from '../components/UndoCheckInDialog';
import {formatEventTime, isEventOpen} from '../describeEvent';
import {useManualCheckIn} from '../hooks/useManualCheckIn';

export function GuestListScreen({navigation, route}: RouteProps<'GuestList'>) {
  const {eventId, title} = route.params;
  const {shareText} = useServices();
  const [state, setState] = useState<TicketState>();
  const {typedText, setTypedText, searchText} = useSearchText();
  const [ticketToUndo, setTicketToUndo] = useState<Ticket>();
  const checkIn = useManualCheckIn();

  const query = usePagedQuery(
    useApi().events.listTickets,
    {params: {id: eventId}, query: {state, q: searchText}},
    {keepsPreviousData: true},
  );
  // A check-in replaces its row's button, or moves the next guest into its row.
  const isGuarded = useDoubleTapGuard(
    [checkIn.pendingTicketId, ...query.items.map(({id}) => id)].join(),
  );
  const event = query.data?.event;
  const isOpen = event !== undefined && isEventOpen(event);
  const shareAction: IconButtonProps | undefined = isOpen
    ? {
        icon: 'share-variant-outline',
        label: 'Share the event link',
        onPress: () => shareText(event.registrationUrl),
      }
    : undefined;

  function changeSearchText(text: string) {
    checkIn.clearNotice();
    setTypedText(text);
  }

  function requestUndo(ticket: Ticket) {
    checkIn.clearNotice();
    setTicketToUndo(ticket);
  }

  return (
    <Screen
      title={event?.title ?? title}
      subtitle={event && formatEventTime(event)}
      onBack={navigation.goBack}
      actions={shareAction && [shareAction]}
      headerContent={
        <SearchBox
          label="Search guests"
          value={typedText}
          isSearching={query.isFetching && searchText !== ''}
          onChangeText={changeSearchText}
        />
      }
      footer={
        checkIn.action.failure ? (
          <ActionNotice action={checkIn.action} />
        ) : (
          checkIn.notice && <Notice {...checkIn.notice} />
        )
      }>
      <PagedList
        query={query}
        header={
          <GuestListHeader
            event={event}
            state={state}
            onStateChange={setState}
          />
        }
        renderItem={ticket => (
          <GuestRow
            ticket={ticket}
            isEditable={isOpen}
            isGuarded={isGuarded}
            pendingTicketId={checkIn.pendingTicketId}
            onCheckIn={() => checkIn.checkInGuest(ticket)}
            onUndo={() => requestUndo(ticket)}
          />
        )}
        emptyState={
          state || searchText ? (
            <EmptyState
              icon="account-search-outline"
              title="No guests match"
              message="Try another name or status."
            />
          ) : (
            <EmptyState
              icon="ticket-confirmation-outline"
              title="No guests"
              message={
                isOpen
                  ? 'Guests appear here as they register.'
                  : 'Nobody registered for this event.'
              }
              action={shareAction}
            />
          )
        }
      />
      {ticketToUndo && (
        <UndoCheckInDialog
          ticket={ticketToUndo}
          onClose={() => setTicketToUndo(undefined)}
        />
      )}
    </Screen>
  );
}
