import * as z from 'zod';
import {MAX_UPDATE_LENGTH} from '../rules/limits';
import {countCharacters} from '../rules/text';
import type {EndpointGroup} from './endpoint';
import {
  definePage,
  defineRequiredLine,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from './fields';

export const segmentSchema = z.enum(
  ['all', 'lapsed', 'birthday_month'],
  'The segment must be "all", "lapsed" or "birthday_month".',
);
export type Segment = z.infer<typeof segmentSchema>;

/** The longest emoji sequences take 15 UTF-16 code units. */
const MAX_UPDATE_CODE_UNITS = MAX_UPDATE_LENGTH * 16;

const updateTextSchema = z
  .string('Enter the message.')
  .refine(
    text =>
      text.length <= MAX_UPDATE_CODE_UNITS &&
      countCharacters(text.trim()) <= MAX_UPDATE_LENGTH,
    `The message can have at most ${MAX_UPDATE_LENGTH} characters.`,
  )
  .pipe(defineRequiredLine('message', MAX_UPDATE_CODE_UNITS));

export const updateInputSchema = z.object({
  text: updateTextSchema,
  segment: segmentSchema,
});
export type UpdateInput = z.infer<typeof updateInputSchema>;

const updateSchema = z.object({
  id: idSchema,
  brandId: idSchema,
  text: z.string(),
  segment: segmentSchema,
  recipientCount: z.int(),
  delivery: z
    .object({
      handedToWallet: z.int(),
      webCardOnly: z.int(),
      sending: z.int(),
      failed: z.int(),
    })
    .describe('Recipients by outcome; the counts sum to recipientCount'),
  sentAt: instantSchema,
  sentBy: idSchema,
  sentByName: z.string(),
});
export type Update = z.infer<typeof updateSchema>;

export const updateEndpoints = {
  listUpdates: {
    summary: 'List sent updates, newest first.',
    method: 'get',
    path: '/updates',
    access: 'manager',
    query: pageQuerySchema,
    response: definePage(updateSchema),
  },
  previewUpdate: {
    summary: 'Count the customers that an update would reach.',
    method: 'get',
    path: '/updates/preview',
    access: 'manager',
    query: z.object({segment: segmentSchema}),
    response: z.object({recipientCount: z.int(), remainingToday: z.int()}),
  },
  sendUpdate: {
    summary: 'Send an update to a segment. Three go out per day.',
    method: 'post',
    path: '/updates',
    access: 'manager',
    idempotent: true,
    body: updateInputSchema,
    status: 201,
    response: updateSchema,
  },
} satisfies EndpointGroup;
