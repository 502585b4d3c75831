import {type Brand, formatQuantity, type Segment} from '@stampwell/domain';

/** For a sent update, whose segment was resolved with the settings and the month of its day. */
export const SENT_SEGMENT_NAMES: Record<Segment, string> = {
  all: 'All customers',
  lapsed: 'Lapsed',
  birthday_month: 'Birthdays',
};

/** The name of a segment as it would be resolved now. */
export function describeSegment(segment: Segment, {lapsedDays}: Brand): string {
  switch (segment) {
    case 'all':
      return 'All customers';
    case 'lapsed':
      return `Lapsed ${formatQuantity(lapsedDays, 'day')}`;
    case 'birthday_month':
      return 'Birthday this month';
  }
}
