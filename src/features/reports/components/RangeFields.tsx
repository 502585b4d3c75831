import {MAX_REPORT_DAYS, shiftDay} from '@stampwell/domain';
import {DayPicker} from '../../../components/common/DayPicker';
import type {RangeControlProps} from './RangePicker';

/** Moving one end of the range past the other moves both. */
export function RangeFields({range, today, onChange}: RangeControlProps) {
  const limits = {minDay: shiftDay(today, 1 - MAX_REPORT_DAYS), maxDay: today};
  return (
    <>
      <DayPicker
        {...limits}
        label="First day"
        value={range.from}
        onChange={from =>
          onChange({from, to: from > range.to ? from : range.to})
        }
      />
      <DayPicker
        {...limits}
        label="Last day"
        value={range.to}
        onChange={to => onChange({from: to < range.from ? to : range.from, to})}
      />
    </>
  );
}
