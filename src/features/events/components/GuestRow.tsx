import {formatCode, type Ticket, type TicketState} from '@stampwell/domain';
import {Button} from '../../../components/ui/Button';
import type {IconName} from '../../../components/ui/Icon';
import {ListRow} from '../../../components/ui/ListRow';
import type {Tone} from '../../../theme';
import {formatRecentTime} from '../../../utils/dates';

const STATE_ICONS: Record<TicketState, {icon: IconName; iconTone: Tone}> = {
  registered: {icon: 'ticket-confirmation-outline', iconTone: 'accent'},
  arrived: {icon: 'check-bold', iconTone: 'success'},
  cancelled: {icon: 'close', iconTone: 'neutral'},
};

interface GuestRowProps {
  ticket: Ticket;
  /** False once the event is over or cancelled. */
  isEditable: boolean;
  isGuarded: boolean;
  /** The ticket whose check-in is in flight. Only one is sent at a time. */
  pendingTicketId: string | undefined;
  onCheckIn(): void;
  onUndo(): void;
}

function describeTicket({state, arrivedAt, code}: Ticket): string {
  if (state === 'cancelled') return 'Cancelled';
  return arrivedAt
    ? `Arrived ${formatRecentTime(arrivedAt)}`
    : formatCode(code);
}

export function GuestRow({
  ticket,
  isEditable,
  isGuarded,
  pendingTicketId,
  onCheckIn,
  onUndo,
}: GuestRowProps) {
  const {id, guestName, state} = ticket;

  function renderButton() {
    if (!isEditable || state === 'cancelled') return null;
    if (state === 'arrived') {
      return (
        <Button
          label="Undo"
          accessibilityLabel={`Undo check-in of ${guestName}`}
          variant="text"
          isGuarded={isGuarded}
          onPress={onUndo}
        />
      );
    }
    return (
      <Button
        label="Check in"
        accessibilityLabel={`Check in ${guestName}`}
        variant="secondary"
        isCompact
        isLoading={pendingTicketId === id}
        isDisabled={pendingTicketId !== undefined}
        isGuarded={isGuarded}
        onPress={onCheckIn}
      />
    );
  }

  return (
    <ListRow
      {...STATE_ICONS[state]}
      title={guestName}
      subtitle={describeTicket(ticket)}
      trailing={renderButton()}
    />
  );
}
