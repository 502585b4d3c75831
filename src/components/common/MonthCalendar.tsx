import {addMonths} from 'date-fns/addMonths';
import {eachDayOfInterval} from 'date-fns/eachDayOfInterval';
import {endOfMonth} from 'date-fns/endOfMonth';
import {format} from 'date-fns/format';
import {getISODay} from 'date-fns/getISODay';
import {parseISO} from 'date-fns/parseISO';
import {startOfMonth} from 'date-fns/startOfMonth';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {sizes, spacing} from '../../theme';
import {serializeDay} from '../../utils/dates';
import {AppText} from '../ui/AppText';
import {IconButton} from '../ui/IconButton';
import {CalendarDay} from './CalendarDay';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const MAX_WEEK_COUNT = 6;

export interface MonthCalendarProps {
  value: string;
  /** The first day that can be selected. */
  minDay: string;
  /** The last day that can be selected. */
  maxDay: string;
  onChange(day: string): void;
}

/** The calendar of a `DayPicker`. Weeks start on Monday. */
export function MonthCalendar({
  value,
  minDay,
  maxDay,
  onChange,
}: MonthCalendarProps) {
  const [start, setStart] = useState(() => startOfMonth(parseISO(value)));
  const end = endOfMonth(start);
  const days = eachDayOfInterval({start, end}).map(serializeDay);
  const weekdaysBeforeStart = WEEKDAY_NAMES.slice(0, getISODay(start) - 1);
  const monthName = format(start, 'MMMM yyyy');
  useAnnouncement(monthName);

  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          isDisabled={serializeDay(start) <= minDay}
          onPress={() => setStart(addMonths(start, -1))}
        />
        <AppText variant="subtitle" isCentered style={styles.monthName}>
          {monthName}
        </AppText>
        <IconButton
          icon="chevron-right"
          label="Next month"
          isDisabled={serializeDay(end) >= maxDay}
          onPress={() => setStart(addMonths(start, 1))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAY_NAMES.map(name => (
          <AppText
            key={name}
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={1.3}
            isCentered
            style={styles.cell}>
            {name}
          </AppText>
        ))}
      </View>
      <View style={styles.days}>
        {weekdaysBeforeStart.map(name => (
          <View key={name} style={styles.cell} />
        ))}
        {days.map(day => (
          <View key={day} style={styles.cell}>
            <CalendarDay
              day={day}
              isSelected={day === value}
              isDisabled={day < minDay || day > maxDay}
              onPress={() => onChange(day)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven 44-point targets need part of the sheet's padding on a 320-point screen.
  calendar: {gap: spacing.xs, marginHorizontal: -spacing.md},
  row: {flexDirection: 'row', alignItems: 'center'},
  monthName: {flex: 1},
  days: {
    // A constant height keeps the month arrows under the thumb.
    height: MAX_WEEK_COUNT * sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
  },
  cell: {width: '14.28%'},
});
