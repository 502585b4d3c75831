import * as z from 'zod';
import type {EndpointGroup} from './endpoint';
import {
  allowBlank,
  amountSchema,
  birthdaySchema,
  definePage,
  emailSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  mobileInputSchema,
  nameSchema,
  pageQuerySchema,
  searchSchema,
} from './fields';
import {giftSchema, transactionSchema} from './ledger';

export const customerInputSchema = z.object({
  name: nameSchema,
  mobile: mobileInputSchema,
  birthday: allowBlank(birthdaySchema),
  email: allowBlank(emailSchema),
});
export type CustomerInput = z.infer<typeof customerInputSchema>;

export const customerSchema = z.object({
  id: idSchema,
  brandId: idSchema,
  name: z.string(),
  mobile: z.e164(),
  email: z.string().nullable(),
  birthday: birthdaySchema.nullable(),
  cardNumber: z.string(),
  balance: z.int(),
  visits: z.int(),
  totalSpend: amountSchema,
  lastVisitAt: instantSchema.nullable(),
  acceptsUpdates: z.boolean(),
  createdAt: instantSchema,
});
export type Customer = z.infer<typeof customerSchema>;

export const walletProviderSchema = z.enum(['apple', 'google']);
export type WalletProvider = z.infer<typeof walletProviderSchema>;

const customerDetailSchema = customerSchema.extend({
  cardUrl: z.url(),
  wallets: z
    .array(walletProviderSchema)
    .describe('The wallets that hold the card'),
  gifts: z
    .array(giftSchema)
    .describe('Available gifts; the history has the others'),
  history: z.array(transactionSchema).describe('The newest page'),
  historyCursor: z.string().nullable(),
  cardHandoffs: z
    .array(z.object({actorName: z.string(), createdAt: instantSchema}))
    .describe(
      'The latest times that the card was opened for someone at the counter',
    ),
});
export type CustomerDetail = z.infer<typeof customerDetailSchema>;

export const customerEndpoints = {
  listCustomers: {
    summary:
      'List customers, or search by card number, mobile, last digits or name.',
    method: 'get',
    path: '/customers',
    access: 'manager',
    query: pageQuerySchema.extend({q: searchSchema}),
    response: definePage(customerSchema).extend({
      total: z.int().describe('All customers of the brand'),
    }),
  },
  createCustomer: {
    summary: 'Add a customer and their card.',
    method: 'post',
    path: '/customers',
    access: 'manager',
    body: customerInputSchema,
    status: 201,
    response: customerDetailSchema,
  },
  getCustomer: {
    summary: 'Get a customer, with gifts and the newest history.',
    method: 'get',
    path: '/customers/:id',
    access: 'manager',
    params: idParamsSchema,
    response: customerDetailSchema,
  },
  updateCustomer: {
    summary: 'Change a customer’s details. Null clears an optional field.',
    method: 'patch',
    path: '/customers/:id',
    access: 'manager',
    params: idParamsSchema,
    body: customerInputSchema.partial(),
    response: customerDetailSchema,
  },
  deleteCustomer: {
    summary: 'Erase a customer’s details and void the card. Amounts are kept.',
    method: 'delete',
    path: '/customers/:id',
    access: 'manager',
    params: idParamsSchema,
    status: 204,
  },
  listHistory: {
    summary: 'List a customer’s entries, newest first.',
    method: 'get',
    path: '/customers/:id/history',
    access: 'manager',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: definePage(transactionSchema),
  },
} satisfies EndpointGroup;
