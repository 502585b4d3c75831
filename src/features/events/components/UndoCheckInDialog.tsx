import type {Ticket} from '@stampwell/domain';
import {ActionNotice} from '../../../components/common/ActionNotice';
import {Dialog} from '../../../components/ui/Dialog';
import {useAction} from '../../../hooks/useAction';
import {useApi} from '../../../store/context';

interface UndoCheckInDialogProps {
  ticket: Ticket;
  onClose(): void;
}

export function UndoCheckInDialog({ticket, onClose}: UndoCheckInDialogProps) {
  const {id, guestName} = ticket;
  const undoCheckIn = useAction(useApi().events.undoCheckIn, {
    onSaved: onClose,
  });

  return (
    <Dialog
      isVisible
      title="Undo this check-in?"
      message={`${guestName} goes back to registered, and the ticket can be used again.`}
      confirmLabel="Undo check-in"
      isPending={undoCheckIn.isPending}
      onConfirm={() =>
        undoCheckIn.run({params: {id}}, `Undoing the check-in of ${guestName}`)
      }
      onCancel={onClose}>
      <ActionNotice action={undoCheckIn} />
    </Dialog>
  );
}
