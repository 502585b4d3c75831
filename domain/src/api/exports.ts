import * as z from 'zod';
import type {EndpointGroup} from './endpoint';
import {allowBlank, daySchema, idParamsSchema} from './fields';

export const exportRangeSchema = z
  .object({from: allowBlank(daySchema), to: allowBlank(daySchema)})
  .refine(({from, to}) => !from || !to || from <= to, {
    path: ['to'],
    error: 'The last day must not be before the first day.',
  });
export type ExportRange = z.infer<typeof exportRangeSchema>;

const csvEndpoint = {
  method: 'get',
  access: 'manager',
  responseMediaType: 'text/csv',
} as const;

export const exportEndpoints = {
  exportCustomers: {
    ...csvEndpoint,
    summary: 'Download every customer, with balance, gifts and card link.',
    path: '/exports/customers.csv',
  },
  exportTransactions: {
    ...csvEndpoint,
    summary: 'Download the ledger, whole or for a range of the brand’s days.',
    path: '/exports/transactions.csv',
    query: exportRangeSchema,
  },
  exportGuests: {
    ...csvEndpoint,
    summary: 'Download an event’s guests.',
    path: '/exports/events/:id/guests.csv',
    params: idParamsSchema,
  },
} satisfies EndpointGroup;
