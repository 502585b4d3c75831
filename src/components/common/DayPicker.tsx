import {formatDay} from '@stampwell/domain';
import {useState} from 'react';
import {Keyboard} from 'react-native';
import {BottomSheet} from '../ui/BottomSheet';
import {PickerField} from '../ui/PickerField';
import {MonthCalendar, type MonthCalendarProps} from './MonthCalendar';

interface DayPickerProps extends MonthCalendarProps {
  label: string;
  error?: string;
  readOnly?: boolean;
}

/** A labelled field that opens a calendar. Days are "2027-01-07", so no time zone can shift them. */
export function DayPicker({
  label,
  error,
  readOnly,
  onChange,
  ...calendarProps
}: DayPickerProps) {
  const [isOpen, setIsOpen] = useState(false);

  function openCalendar() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectDay(day: string) {
    setIsOpen(false);
    onChange(day);
  }

  return (
    <>
      <PickerField
        label={label}
        icon="calendar-outline"
        value={formatDay(calendarProps.value, 'EEE d MMM yyyy')}
        error={error}
        readOnly={readOnly}
        onPress={openCalendar}
      />
      <BottomSheet
        isVisible={isOpen}
        title={label}
        onClose={() => setIsOpen(false)}>
        <MonthCalendar {...calendarProps} onChange={selectDay} />
      </BottomSheet>
    </>
  );
}
