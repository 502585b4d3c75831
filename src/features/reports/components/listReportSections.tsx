import {
  type Brand,
  FLAGGED_SERVICE_COUNT,
  type Report,
} from '@stampwell/domain';
import type {ReactElement} from 'react';
import {capitalizeText} from '../../../utils/text';
import {FlagRow} from './FlagRow';
import {LoginActivityRow} from './LoginActivityRow';
import {StatementTable} from './StatementTable';
import {TopCustomerRow} from './TopCustomerRow';
import {UpdateResultRow} from './UpdateResultRow';

export interface ReportSection {
  title: string;
  /** Shown when `rows` is empty. */
  emptyMessage?: string;
  /** Each element's key identifies its cell in the list. */
  rows: ReactElement[];
}

export function listReportSections(
  {flags, topCustomers, statement, logins, updates}: Report,
  {programType}: Brand,
): ReportSection[] {
  return [
    {
      title: 'Worth a look',
      emptyMessage: `Nothing unusual. No card was served ${FLAGGED_SERVICE_COUNT} times in a day, and no small bills added up to a big one.`,
      rows: flags.map(flag => (
        <FlagRow
          key={`${flag.kind}:${flag.day}:${flag.customerId}`}
          flag={flag}
        />
      )),
    },
    {
      title: 'Top customers',
      emptyMessage: 'Nobody visited on these days.',
      rows: topCustomers.map(customer => (
        <TopCustomerRow key={customer.id} customer={customer} />
      )),
    },
    {
      title: `${capitalizeText(programType)} statement`,
      rows: [<StatementTable key="statement" statement={statement} />],
    },
    {
      title: 'Logins',
      emptyMessage: 'Nobody made an entry on these days.',
      rows: logins.map(login => (
        <LoginActivityRow key={login.id} login={login} />
      )),
    },
    {
      title: 'Visits after updates',
      emptyMessage: 'No update was sent on these days.',
      rows: updates.map(update => (
        <UpdateResultRow key={update.id} update={update} />
      )),
    },
  ];
}
