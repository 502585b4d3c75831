import * as z from 'zod';
import {amountSchema, idSchema} from './fields';

export const programTypeSchema = z.enum(
  ['points', 'stamps'],
  'Choose points or stamps.',
);
export type ProgramType = z.infer<typeof programTypeSchema>;

export const rewardSchema = z.object({
  id: idSchema,
  title: z.string(),
  cost: z.int(),
});
export type Reward = z.infer<typeof rewardSchema>;

export const brandSchema = z.object({
  id: idSchema,
  name: z.string(),
  code: z.string(),
  programType: programTypeSchema,
  pointsPerCurrency: z.string().describe('A decimal with up to four places'),
  rewards: z
    .array(rewardSchema)
    .describe('Cheapest first; empty for a stamps brand'),
  stampsForGift: z.int(),
  giftTitle: z.string(),
  giftLifetimeDays: z.int().nullable(),
  bigBillThreshold: amountSchema,
  currency: z.string(),
  currencyDecimals: z.int(),
  currencySymbol: z.string(),
  country: z.string(),
  timeZone: z.string(),
  lapsedDays: z.int(),
  cardColor: z.string().describe('#RRGGBB'),
  logoUrl: z.url().nullable(),
  terms: z.string(),
  contact: z.string(),
  joinUrl: z.url(),
});
export type Brand = z.infer<typeof brandSchema>;
