import * as z from 'zod';
import {MAX_ADJUSTMENT} from '../rules/limits';
import {formatCount} from '../rules/money';
import type {Brand} from './brand';
import type {EndpointGroup} from './endpoint';
import {
  amountInputSchema,
  daySchema,
  idParamsSchema,
  idSchema,
  reasonSchema,
  titleSchema,
} from './fields';
import {postingEndpoint} from './ledger';

const DELTA_MESSAGE = `The change must be a whole number other than 0, at most ${formatCount(MAX_ADJUSTMENT)} either way.`;
const deltaSchema = z
  .int(DELTA_MESSAGE)
  .refine(
    delta => delta !== 0 && Math.abs(delta) <= MAX_ADJUSTMENT,
    DELTA_MESSAGE,
  );

/** Bounds the gifts that one mistyped adjustment can create. */
const MAX_CARDS_PER_ADJUSTMENT = 10;

export function getMaxAdjustment({programType, stampsForGift}: Brand): number {
  return programType === 'stamps'
    ? stampsForGift * MAX_CARDS_PER_ADJUSTMENT
    : MAX_ADJUSTMENT;
}

const correctionEndpoint = {
  ...postingEndpoint,
  access: 'manager',
  params: idParamsSchema,
} as const;

export const correctionEndpoints = {
  reverseTransaction: {
    ...correctionEndpoint,
    summary:
      'Reverse a bill, stamps, a hand-over, an adjustment or a given gift, or refund part of a bill. Staff may only undo their own whole bill or stamps, within two minutes.',
    path: '/transactions/:id/reverse',
    access: 'staff',
    body: z.object({
      reason: reasonSchema,
      amount: amountInputSchema.optional(),
    }),
  },
  moveBill: {
    ...correctionEndpoint,
    summary: 'Move a bill to another customer, and return the new bill.',
    path: '/transactions/:id/move',
    body: z.object({customerId: idSchema, reason: reasonSchema}),
  },
  adjustBalance: {
    ...correctionEndpoint,
    summary: 'Add or remove points or stamps.',
    path: '/customers/:id/adjustments',
    body: z.object({delta: deltaSchema, reason: reasonSchema}),
  },
  recordMissedBill: {
    ...correctionEndpoint,
    summary: 'Record a bill for an earlier day. It needs no approval.',
    path: '/customers/:id/missed-bills',
    body: z.object({
      amount: amountInputSchema,
      day: daySchema,
      reason: reasonSchema,
    }),
  },
  giveGift: {
    ...correctionEndpoint,
    summary: 'Give a gift at no cost.',
    path: '/customers/:id/gifts',
    body: z.object({title: titleSchema, reason: reasonSchema}),
  },
  replaceCard: {
    ...correctionEndpoint,
    summary: 'Issue a new card number and link, and void the old ones.',
    path: '/customers/:id/replace-card',
    body: z.object({reason: reasonSchema}),
  },
  mergeCustomers: {
    ...correctionEndpoint,
    summary: 'Merge the customer duplicateId into this one.',
    path: '/customers/:id/merge',
    body: z.object({duplicateId: idSchema, reason: reasonSchema}),
  },
} satisfies EndpointGroup;
