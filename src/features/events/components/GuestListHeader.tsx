import type {BrandEvent, TicketState} from '@stampwell/domain';
import {Card} from '../../../components/ui/Card';
import {SegmentedControl} from '../../../components/ui/SegmentedControl';
import {useIsKeyboardVisible} from '../../../hooks/useIsKeyboardVisible';
import {Attendance} from './Attendance';

const STATE_OPTIONS = [
  {value: undefined, label: 'All'},
  {value: 'registered', label: 'Registered'},
  {value: 'arrived', label: 'Arrived'},
  {value: 'cancelled', label: 'Cancelled'},
] as const;

interface GuestListHeaderProps {
  event: BrandEvent | undefined;
  /** Undefined shows every guest. */
  state: TicketState | undefined;
  onStateChange(state: TicketState | undefined): void;
}

export function GuestListHeader({
  event,
  state,
  onStateChange,
}: GuestListHeaderProps) {
  // On a small phone the counts would push the search results under the keyboard.
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <>
      {event && !isKeyboardVisible && (
        <Card accessible>
          <Attendance event={event} />
        </Card>
      )}
      <SegmentedControl
        label="Status"
        options={STATE_OPTIONS}
        value={state}
        onChange={onStateChange}
      />
    </>
  );
}
