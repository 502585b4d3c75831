import {
  type CheckInResult,
  formatDay,
  formatTime,
  getDay,
} from '@stampwell/domain';
import {formatRelativeDay, getToday} from '../../../utils/dates';
import {joinDetails} from '../../../utils/text';
import type {ResultSummary} from './resultSummary';

export function summarizeCheckIn({
  result,
  arrivedAt,
  reason,
  ticket,
  event,
}: CheckInResult): ResultSummary {
  const detail = joinDetails(ticket?.guestName, event?.title);

  if (result === 'not_valid') {
    return {
      tone: 'danger',
      icon: 'close-thick',
      title: 'Not valid',
      detail,
      highlight: reason ?? 'This is not a ticket for one of your events.',
    };
  }

  const laterDay =
    event?.state === 'upcoming'
      ? `This ticket is for ${formatDay(getDay(event.startsAt), 'EEEE d MMMM')}`
      : undefined;
  if (result === 'checked_in') {
    return {
      tone: 'success',
      icon: 'check-bold',
      title: 'Checked in',
      detail,
      highlight: laterDay,
    };
  }

  const earlierDay =
    arrivedAt &&
    getDay(arrivedAt) !== getToday(arrivedAt) &&
    `Arrived ${formatRelativeDay(arrivedAt)}`;
  return {
    tone: 'warning',
    icon: 'clock-alert-outline',
    title: arrivedAt
      ? `Already arrived at ${formatTime(arrivedAt)}`
      : 'Already arrived',
    detail,
    highlight: joinDetails(earlierDay, laterDay),
  };
}
