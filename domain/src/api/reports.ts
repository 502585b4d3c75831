import * as z from 'zod';
import {countRangeDays} from '../rules/dates';
import {formatCount} from '../rules/money';
import type {EndpointGroup} from './endpoint';
import {amountSchema, daySchema, idSchema, instantSchema} from './fields';

const dayFiguresSchema = z.object({
  newCustomers: z.int(),
  purchases: z.int(),
  moneySpent: amountSchema,
  returningCustomers: z.int(),
});
export type DayFigures = z.infer<typeof dayFiguresSchema>;

const dayActivitySchema = z.object({
  day: daySchema,
  visits: z.int(),
  purchases: z.int(),
  moneySpent: amountSchema,
});
export type DayActivity = z.infer<typeof dayActivitySchema>;

const todaySummarySchema = dayFiguresSchema.extend({
  day: daySchema,
  lastWeek: dayFiguresSchema.describe(
    'The same weekday last week, up to this time',
  ),
  lastSevenDays: z
    .array(dayActivitySchema)
    .describe('Oldest first, ending today'),
  totalCustomers: z.int(),
  hasStaffLogins: z.boolean(),
});
export type TodaySummary = z.infer<typeof todaySummarySchema>;

export const MAX_REPORT_DAYS = 1830;
/** A card served this many times in one day is flagged. */
export const FLAGGED_SERVICE_COUNT = 5;
/** A visit counts for an update until this many days after the day it was sent. */
export const UPDATE_WINDOW_DAYS = 7;

const dayRangeSchema = z
  .object({from: daySchema, to: daySchema})
  .refine(range => range.from <= range.to, {
    path: ['to'],
    error: 'The last day must not be before the first day.',
  })
  .refine(range => countRangeDays(range) <= MAX_REPORT_DAYS, {
    path: ['to'],
    error: `A report can cover at most ${formatCount(MAX_REPORT_DAYS)} days.`,
  });
export type DayRange = z.infer<typeof dayRangeSchema>;

const statementSchema = z
  .object({
    openingBalance: z.int(),
    earned: z.int(),
    used: z.int(),
    corrected: z
      .int()
      .describe(
        'Reversals, adjustments, imported balances and deleted customers’ balances; signed',
      ),
    closingBalance: z.int(),
    giftsOwed: z.int().describe('Available now'),
  })
  .describe('openingBalance + earned − used + corrected = closingBalance');
export type Statement = z.infer<typeof statementSchema>;

const loginActivitySchema = z.object({
  id: idSchema,
  name: z.string(),
  bills: z.int(),
  stamps: z.int().describe('Stamps added without a bill'),
  handOvers: z.int(),
  undos: z.int().describe('Undos, reversals and refunds that this login made'),
});
export type LoginActivity = z.infer<typeof loginActivitySchema>;

const flagSchema = z.object({
  kind: z.enum(['served_often', 'split_bills']),
  day: daySchema,
  customerId: idSchema,
  customerName: z.string(),
  count: z.int().describe('Times served, or bills under the threshold'),
  amount: amountSchema,
  actorNames: z.array(z.string()),
});
export type ReportFlag = z.infer<typeof flagSchema>;

const reportSchema = dayFiguresSchema.extend({
  from: daySchema,
  to: daySchema,
  averageBill: amountSchema,
  days: z
    .array(dayFiguresSchema.extend({day: daySchema}))
    .describe('Every day of the range, oldest first'),
  busyHours: z
    .array(z.int())
    .describe('Bills and stamp entries in each of the brand’s 24 hours'),
  topCustomers: z.array(
    z.object({
      id: idSchema,
      name: z.string(),
      visits: z.int(),
      moneySpent: amountSchema,
    }),
  ),
  statement: statementSchema,
  logins: z.array(loginActivitySchema),
  flags: z.array(flagSchema).describe('The latest 50'),
  updates: z
    .array(
      z.object({
        id: idSchema,
        text: z.string(),
        sentAt: instantSchema,
        recipientCount: z.int(),
        visitorCount: z
          .int()
          .describe('Recipients who visited in the next seven days'),
        isComplete: z.boolean().describe('The seven days have passed'),
      }),
    )
    .describe('The latest 20'),
});
export type Report = z.infer<typeof reportSchema>;

export const reportEndpoints = {
  getTodaySummary: {
    summary: 'The figures of the brand’s current day.',
    method: 'get',
    path: '/summary/today',
    access: 'manager',
    response: todaySummarySchema,
  },
  getReport: {
    summary: 'The report for a range of the brand’s days, both ends included.',
    method: 'get',
    path: '/reports',
    access: 'manager',
    query: dayRangeSchema,
    response: reportSchema,
  },
} satisfies EndpointGroup;
