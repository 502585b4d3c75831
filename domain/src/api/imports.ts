import * as z from 'zod';
import {customerSchema} from './customers';
import type {EndpointGroup} from './endpoint';
import {idParamsSchema, idSchema, instantSchema} from './fields';
import {giftSchema} from './ledger';

export const MAX_IMPORT_ROWS = 250_000;
export const MAX_IMPORT_COLUMNS = 250;
export const MAX_IMPORT_MEGABYTES = 64;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
/** For a workbook's contents. */
export const MAX_UNPACKED_MEGABYTES = 256;
export const MAX_UNPACKED_BYTES = MAX_UNPACKED_MEGABYTES * 1024 * 1024;
export const MAX_LISTED_PROBLEMS = 1000;
/** How long a preview, or a finished import's rejected rows, is kept. */
export const IMPORT_RETENTION_HOURS = 24;

const importFieldSchema = z.enum([
  'name',
  'firstName',
  'middleName',
  'lastName',
  'mobile',
  'countryCode',
  'email',
  'birthday',
  'balance',
  'giftCount',
  'giftTitles',
  'giftExpiryDays',
  'visits',
  'totalSpend',
  'createdAt',
  'lastVisitAt',
  'acceptsUpdates',
  'declinesUpdates',
  'legacyCode',
]);
export type ImportField = z.infer<typeof importFieldSchema>;

const importAnswersSchema = z
  .object({
    dateOrder: z.enum(['day_first', 'month_first']),
    decimalMark: z.enum(['point', 'comma']),
    missingName: z.enum(['use_placeholder', 'reject']),
  })
  .partial();
export type ImportAnswers = z.infer<typeof importAnswersSchema>;

const importQuestionSchema = z.object({
  key: importAnswersSchema.keyof(),
  message: z.string(),
  options: z.array(z.object({value: z.string(), label: z.string()})),
  answer: z
    .string()
    .nullable()
    .describe('While null, the rows that depend on it are rejected'),
});
export type ImportQuestion = z.infer<typeof importQuestionSchema>;

const importProblemSchema = z.object({
  row: z.int().describe('As a spreadsheet numbers it'),
  message: z.string(),
});
export type ImportProblem = z.infer<typeof importProblemSchema>;

const importNoteSchema = importProblemSchema.extend({
  rowCount: z
    .int()
    .describe('The rows it applies to, of which row is the first'),
});
export type ImportNote = z.infer<typeof importNoteSchema>;

const sampleCustomerSchema = customerSchema
  .omit({id: true, brandId: true, cardNumber: true})
  .extend({
    gifts: z.array(giftSchema.pick({title: true, expiresOn: true})),
    legacyCodes: z.array(z.string()),
  });
export type SampleCustomer = z.infer<typeof sampleCustomerSchema>;

const importSummarySchema = z.object({
  id: idSchema,
  state: z.enum(['previewed', 'running', 'done', 'failed']),
  ready: z.int().describe('Rows that become customers'),
  existing: z.int().describe('Rows whose mobile is already a customer’s'),
  rejected: z.int().describe('Rows with a problem'),
  imported: z.int().describe('Customers added so far'),
  createdAt: instantSchema,
});
export type ImportSummary = z.infer<typeof importSummarySchema>;

const importDetailSchema = importSummarySchema.extend({
  columns: z.array(
    z.object({
      heading: z.string(),
      field: importFieldSchema.nullable(),
      example: z.string().nullable(),
    }),
  ),
  questions: z.array(importQuestionSchema),
  notes: z.array(importNoteSchema),
  fileNote: z
    .string()
    .nullable()
    .describe('Says which sheet was read, or which encoding was assumed'),
  sample: z
    .array(sampleCustomerSchema)
    .describe('A preview’s first customers, as they will be stored'),
  problems: z
    .array(importProblemSchema)
    .describe(`The first ${MAX_LISTED_PROBLEMS}`),
});
export type ImportDetail = z.infer<typeof importDetailSchema>;

export const importChangesSchema = importAnswersSchema.extend({
  fields: z
    .array(importFieldSchema.nullable())
    .optional()
    .describe('One per column, in order; null leaves the column out'),
});
export type ImportChanges = z.infer<typeof importChangesSchema>;

const singleImportEndpoint = {
  access: 'manager',
  params: idParamsSchema,
} as const;

export const importEndpoints = {
  previewImport: {
    summary: 'Upload a CSV, TSV or XLSX file of customers, and preview it.',
    method: 'post',
    path: '/imports',
    access: 'manager',
    bodyMediaType: 'application/octet-stream',
    status: 201,
    response: importDetailSchema,
  },
  getImport: {
    ...singleImportEndpoint,
    summary: 'Get an import’s preview or progress.',
    method: 'get',
    path: '/imports/:id',
    response: importDetailSchema,
  },
  reviseImport: {
    ...singleImportEndpoint,
    summary: 'Correct a preview’s column matches, or answer its questions.',
    method: 'patch',
    path: '/imports/:id',
    body: importChangesSchema,
    response: importDetailSchema,
  },
  commitImport: {
    ...singleImportEndpoint,
    summary: 'Start adding the ready rows, or resume a failed import.',
    method: 'post',
    path: '/imports/:id/commit',
    response: importDetailSchema,
  },
  discardImport: {
    ...singleImportEndpoint,
    summary: 'Delete a preview or a result. Imported customers stay.',
    method: 'delete',
    path: '/imports/:id',
    status: 204,
  },
  downloadRejectedRows: {
    ...singleImportEndpoint,
    summary: 'Download the rejected rows, each with its problem.',
    method: 'get',
    path: '/imports/:id/rejected.csv',
    responseMediaType: 'text/csv',
  },
} satisfies EndpointGroup;
