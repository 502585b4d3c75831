import {guestMailJob} from '../features/events/guestMailJob';
import {requestReminderJob} from '../features/requests/reminderJob';
import {cleanupJob} from '../features/system/cleanupJob';
import {mailJob} from '../mail/mailJob';
import type {Job} from './job';

export const jobs: Job[] = [
  cleanupJob,
  guestMailJob,
  mailJob,
  requestReminderJob,
];
