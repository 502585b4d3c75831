import type {BrandEvent, CheckInResult} from '@stampwell/domain';
import {ActionNotice} from '../../../../components/common/ActionNotice';
import {useAction} from '../../../../hooks/useAction';
import {useApi} from '../../../../store/context';
import {useState} from 'react';
import {summarizeCheckIn} from '../../summaries/summarizeCheckIn';
import {ScanResult} from './ScanResult';

interface CheckInPanelProps {
  checkIn: CheckInResult;
  onEventChange(event: BrandEvent): void;
  onNext(): void;
}

export function CheckInPanel({
  checkIn,
  onEventChange,
  onNext,
}: CheckInPanelProps) {
  const [isUndone, setIsUndone] = useState(false);
  const undoCheckIn = useAction(useApi().events.undoCheckIn, {
    onSaved({event}) {
      setIsUndone(true);
      onEventChange(event);
    },
  });
  const {result, ticket} = checkIn;
  const summary = summarizeCheckIn(checkIn);
  const mainAction = {label: 'Next guest', onPress: onNext};

  // Scanning stays paused, or a ticket that is still in view would be checked in again.
  if (isUndone) {
    return (
      <ScanResult
        summary={{
          tone: 'neutral',
          icon: 'undo-variant',
          title: 'Check-in undone',
          detail: summary.detail,
        }}
        mainAction={mainAction}
      />
    );
  }

  return (
    <ScanResult
      summary={summary}
      mainAction={mainAction}
      secondaryAction={
        result === 'checked_in' && ticket
          ? {
              label: 'Undo check-in',
              icon: 'undo-variant',
              isLoading: undoCheckIn.isPending,
              onPress: () =>
                undoCheckIn.run(
                  {params: {id: ticket.id}},
                  `Undo: check-in of ${ticket.guestName}`,
                ),
            }
          : undefined
      }>
      <ActionNotice action={undoCheckIn} />
    </ScanResult>
  );
}
