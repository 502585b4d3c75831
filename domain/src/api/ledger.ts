import * as z from 'zod';
import {rewardSchema} from './brand';
import {amountSchema, daySchema, idSchema, instantSchema} from './fields';

export const giftSchema = z.object({
  id: idSchema,
  customerId: idSchema,
  title: z.string(),
  state: z.enum(['available', 'redeemed', 'expired', 'withdrawn']),
  origin: z.enum(['stamps', 'reward', 'given', 'import']),
  earnedAt: instantSchema,
  expiresOn: daySchema
    .nullable()
    .describe('The last day on which it can be handed over'),
  redeemedAt: instantSchema.nullable(),
  redeemedBy: idSchema.nullable(),
  redeemedByName: z.string().nullable(),
});
export type Gift = z.infer<typeof giftSchema>;

const adjustmentKindSchema = z.enum([
  'gift_earned',
  'gift_given',
  'reversal',
  'manual',
  'opening_balance',
  'card_replaced',
  'merge',
]);
export type AdjustmentKind = z.infer<typeof adjustmentKindSchema>;

export const transactionSchema = z.object({
  id: idSchema,
  customerId: idSchema,
  customerName: z.string(),
  staffId: idSchema.nullable(),
  memberId: idSchema.nullable(),
  actorName: z.string().describe('The login or member who made the entry'),
  type: z.enum(['bill', 'stamp', 'redeem', 'adjust']),
  adjustmentKind: adjustmentKindSchema
    .nullable()
    .describe('Set when type is adjust'),
  status: z.enum(['pending', 'approved', 'declined', 'posted']),
  amount: amountSchema
    .nullable()
    .describe('A bill’s amount, or the part of it that a reversal refunds'),
  pointsDelta: z
    .int()
    .describe('Counts only while status is posted or approved'),
  pointsPerCurrency: z
    .string()
    .nullable()
    .describe('A bill’s rate, which is fixed when it is recorded'),
  balanceAfter: z.int().nullable(),
  giftTitle: z.string().nullable(),
  reason: z.string().nullable(),
  reversesId: idSchema.nullable(),
  refundedAmount: amountSchema
    .nullable()
    .describe('For a bill with reversals, their total'),
  isReversed: z.boolean().describe('Nothing is left to reverse'),
  declineReason: z.string().nullable(),
  decidedAt: instantSchema.nullable(),
  decidedByName: z.string().nullable(),
  occurredAt: instantSchema.describe(
    'The time whose figures the entry counts in',
  ),
  createdAt: instantSchema.describe('When the entry was written'),
});
export type Transaction = z.infer<typeof transactionSchema>;

/** Whether entries of this kind can be reversed, whatever this one's state. */
export function isReversibleKind({
  type,
  adjustmentKind,
}: Pick<Transaction, 'type' | 'adjustmentKind'>): boolean {
  return (
    type !== 'adjust' ||
    adjustmentKind === 'manual' ||
    adjustmentKind === 'gift_given'
  );
}

/** All that counter staff may see of a customer. */
export const counterCustomerSchema = z.object({
  id: idSchema,
  name: z.string(),
  cardNumber: z.string(),
  balance: z.int(),
  gifts: z.array(giftSchema).describe('Available gifts'),
  rewards: z.array(rewardSchema).describe('Affordable rewards'),
});
export type CounterCustomer = z.infer<typeof counterCustomerSchema>;

const postingResultSchema = z.object({
  transaction: transactionSchema,
  customer: counterCustomerSchema,
  earnedGifts: z
    .array(giftSchema)
    .describe('Gifts that this action created and made available'),
});
export type PostingResult = z.infer<typeof postingResultSchema>;

/** The properties shared by every call that appends a ledger entry. */
export const postingEndpoint = {
  method: 'post',
  idempotent: true,
  status: 201,
  response: postingResultSchema,
} as const;
