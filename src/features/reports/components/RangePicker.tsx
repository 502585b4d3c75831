import type {DayRange} from '@stampwell/domain';
import {useState} from 'react';
import {SegmentedControl} from '../../../components/ui/SegmentedControl';
import {getPeriod} from '../periods';
import {PeriodStepper} from './PeriodStepper';
import {RangeFields} from './RangeFields';

const MODE_OPTIONS = [
  {value: 'week', label: 'Week'},
  {value: 'month', label: 'Month'},
  {value: 'year', label: 'Year'},
  {value: 'custom', label: 'Custom'},
] as const;
type RangeMode = (typeof MODE_OPTIONS)[number]['value'];

export interface RangeControlProps {
  range: DayRange;
  /** The brand's current day. */
  today: string;
  onChange(range: DayRange): void;
}

interface RangePickerProps extends RangeControlProps {
  initialMode: RangeMode;
}

export function RangePicker({initialMode, ...controlProps}: RangePickerProps) {
  const {range, today, onChange} = controlProps;
  const [mode, setMode] = useState(initialMode);

  function changeMode(nextMode: RangeMode) {
    const lastDay = range.to < today ? range.to : today;
    setMode(nextMode);
    onChange(
      nextMode === 'custom'
        ? {from: range.from, to: lastDay}
        : getPeriod(nextMode, lastDay),
    );
  }

  return (
    <>
      <SegmentedControl
        label="Range"
        options={MODE_OPTIONS}
        value={mode}
        onChange={changeMode}
      />
      {mode === 'custom' ? (
        <RangeFields {...controlProps} />
      ) : (
        <PeriodStepper unit={mode} {...controlProps} />
      )}
    </>
  );
}
