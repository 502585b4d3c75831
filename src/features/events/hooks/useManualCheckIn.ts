import type {CheckInResult, Ticket} from '@stampwell/domain';
import {useState} from 'react';
import type {NoticeProps} from '../../../components/ui/Notice';
import {useAction} from '../../../hooks/useAction';
import {useApi, useServices} from '../../../store/context';
import {joinDetails} from '../../../utils/text';
import {summarizeCheckIn} from '../../counter/summaries/summarizeCheckIn';

function describeResult(result: CheckInResult): NoticeProps {
  const {tone, title, highlight} = summarizeCheckIn(result);
  return {
    tone,
    title,
    message: joinDetails(result.ticket?.guestName, highlight),
  };
}

/** Belongs to the screen, because a filtered list unmounts the row that was checked in. */
export function useManualCheckIn() {
  const {haptics} = useServices();
  const [lastTicketId, setLastTicketId] = useState<string>();
  const [notice, setNotice] = useState<NoticeProps>();

  const action = useAction(useApi().events.checkInTicket, {
    onSaved(result) {
      haptics.play(result.result === 'checked_in' ? 'success' : 'warning');
      setNotice(describeResult(result));
    },
  });

  function checkInGuest({id, code, guestName}: Ticket) {
    setNotice(undefined);
    setLastTicketId(id);
    void action.run({body: {code}}, `Check-in of ${guestName}`);
  }

  return {
    action,
    notice,
    pendingTicketId: action.isPending ? lastTicketId : undefined,
    checkInGuest,
    clearNotice: () => setNotice(undefined),
  };
}
