import {cardLinkMailJob} from '../features/cards/cardLinkMail';
import {eventMailJob, ticketMailJob} from '../features/events/guestMailJobs';
import {importBatchJob, importFailureJob} from '../features/imports/importJobs';
import {dayTotalsJob} from '../features/reports/dayTotalsJob';
import {requestReminderJob} from '../features/requests/reminderJob';
import {cleanupJob} from '../features/system/cleanupJob';
import {mailJob} from '../mail/mailJob';
import {requestAlertJob} from '../push/requestAlertJob';
import {certificateExpiryJob} from '../wallet/apple/certificateExpiry';
import {passRefreshJob, updateFanOutJob} from '../wallet/delivery/fanOut';
import {giftExpiryJob} from '../wallet/delivery/giftExpiryJob';
import type {Job} from './job';

export const jobs: Job[] = [
  cardLinkMailJob,
  certificateExpiryJob,
  cleanupJob,
  dayTotalsJob,
  giftExpiryJob,
  eventMailJob,
  ticketMailJob,
  // A dead-letter queue must be created before the queue that names it.
  importFailureJob,
  importBatchJob,
  mailJob,
  passRefreshJob,
  requestAlertJob,
  requestReminderJob,
  updateFanOutJob,
];
