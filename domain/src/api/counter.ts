import * as z from 'zod';
import type {EndpointGroup} from './endpoint';
import {
  amountInputSchema,
  definePage,
  defineRequiredLine,
  idParamsSchema,
  idSchema,
} from './fields';
import {
  counterCustomerSchema,
  giftSchema,
  postingEndpoint,
  transactionSchema,
} from './ledger';

export const MAX_CARD_CODE_LENGTH = 300;

const recentEntrySchema = transactionSchema.extend({
  undoSecondsLeft: z.int().describe('0 when the entry can no longer be undone'),
});
export type RecentEntry = z.infer<typeof recentEntrySchema>;

const cardLookupSchema = counterCustomerSchema.extend({
  isLegacyCard: z
    .literal(true)
    .optional()
    .describe('The code was an imported card’s'),
});
export type CardLookup = z.infer<typeof cardLookupSchema>;

const redemptionSchema = z.object({
  gift: giftSchema,
  alreadyRedeemed: z.boolean(),
  customer: counterCustomerSchema,
});
export type Redemption = z.infer<typeof redemptionSchema>;

const STAMP_COUNT_MESSAGE =
  'The stamp count must be a whole number, 1 or more.';

export const counterEndpoints = {
  lookUpCard: {
    summary:
      'Find a customer by exact card number, whole mobile or imported card code.',
    method: 'get',
    path: '/cards/:numberOrMobile',
    access: 'staff',
    params: z.object({
      numberOrMobile: defineRequiredLine(
        'card number or mobile',
        MAX_CARD_CODE_LENGTH,
      ),
    }),
    response: cardLookupSchema,
  },
  recordBill: {
    ...postingEndpoint,
    summary: 'Record a bill. At or above the threshold it waits for a manager.',
    path: '/bills',
    access: 'staff',
    body: z.object({customerId: idSchema, amount: amountInputSchema}),
  },
  addStamps: {
    ...postingEndpoint,
    summary: 'Add 1 to stampsForGift stamps.',
    path: '/stamps',
    access: 'staff',
    body: z.object({
      customerId: idSchema,
      count: z.int(STAMP_COUNT_MESSAGE).min(1, STAMP_COUNT_MESSAGE),
    }),
  },
  redeemGift: {
    summary: 'Hand a gift over. A repeat changes nothing.',
    method: 'post',
    path: '/gifts/:id/redeem',
    access: 'staff',
    idempotent: true,
    params: idParamsSchema,
    response: redemptionSchema,
  },
  redeemReward: {
    ...postingEndpoint,
    summary: 'Spend points on a reward and hand it over.',
    path: '/rewards/:id/redeem',
    access: 'staff',
    params: idParamsSchema,
    body: z.object({customerId: idSchema}),
  },
  listRecentEntries: {
    summary: 'The caller’s last bills, stamps and hand-overs, as one page.',
    method: 'get',
    path: '/counter/entries',
    access: 'staff',
    response: definePage(recentEntrySchema),
  },
  createCardHandoff: {
    summary:
      'Create a single-use, five-minute link that opens the customer’s card.',
    method: 'post',
    path: '/customers/:id/card-handoffs',
    access: 'staff',
    params: idParamsSchema,
    status: 201,
    response: z.object({url: z.url(), expiresInSeconds: z.int()}),
  },
} satisfies EndpointGroup;
