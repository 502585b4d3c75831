import {guestMailJob} from '../features/events/guestMailJob';
import {dayTotalsJob} from '../features/reports/dayTotalsJob';
import {requestReminderJob} from '../features/requests/reminderJob';
import {cleanupJob} from '../features/system/cleanupJob';
import {mailJob} from '../mail/mailJob';
import type {Job} from './job';

export const jobs: Job[] = [
  cleanupJob,
  guestMailJob,
  dayTotalsJob,
  mailJob,
  requestReminderJob,
];
