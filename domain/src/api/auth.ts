import * as z from 'zod';
import {BRAND_CODE_LENGTH, normalizeCode} from '../rules/codes';
import {brandSchema} from './brand';
import {type EndpointGroup, ROLES} from './endpoint';
import {defineRequiredLine, emailSchema, idSchema} from './fields';

const roleSchema = z.enum(ROLES);

const PIN_MESSAGE = 'A PIN has 4 to 6 digits.';
export const pinSchema = z
  .string(PIN_MESSAGE)
  .trim()
  .regex(/^\d{4,6}$/, PIN_MESSAGE);

const EMAIL_CODE_MESSAGE = 'The code has 6 digits.';
const emailCodeSchema = z
  .string(EMAIL_CODE_MESSAGE)
  .overwrite(normalizeCode)
  .regex(/^\d{6}$/, EMAIL_CODE_MESSAGE);

const BRAND_CODE_MESSAGE = `The brand code has ${BRAND_CODE_LENGTH} letters and digits.`;
const brandCodeSchema = z
  .string(BRAND_CODE_MESSAGE)
  .overwrite(normalizeCode)
  .regex(new RegExp(`^[A-Z0-9]{${BRAND_CODE_LENGTH}}$`), BRAND_CODE_MESSAGE);

const sessionSchema = z.object({
  role: roleSchema,
  brand: brandSchema,
  user: z.object({
    id: idSchema.describe('The member or the staff login'),
    name: z.string().describe('A login’s name, or a member’s email address'),
  }),
  memberships: z
    .array(
      z.object({brandId: idSchema, brandName: z.string(), role: roleSchema}),
    )
    .describe('Every brand of this email address; empty for staff'),
  websiteUrl: z.url(),
});
export type Session = z.infer<typeof sessionSchema>;

const signInResultSchema = sessionSchema.extend({token: z.string()});
export type SignInResult = z.infer<typeof signInResultSchema>;

export const authEndpoints = {
  requestEmailCode: {
    summary: 'Email a sign-in code. Unknown addresses get the same answer.',
    method: 'post',
    path: '/auth/email-code',
    access: 'public',
    body: z.object({email: emailSchema}),
    status: 202,
  },
  verifyEmailCode: {
    summary: 'Sign an owner or manager in.',
    method: 'post',
    path: '/auth/verify',
    access: 'public',
    body: z.object({email: emailSchema, code: emailCodeSchema}),
    response: signInResultSchema,
  },
  signInStaff: {
    summary: 'Sign a counter login in.',
    method: 'post',
    path: '/auth/staff',
    access: 'public',
    body: z.object({
      brandCode: brandCodeSchema,
      pin: pinSchema,
      phoneKey: z.string().max(200).nullish(),
    }),
    response: signInResultSchema.extend({phoneKey: z.string()}),
  },
  getSession: {
    summary:
      'Describe the current session and its brand, and renew it for 30 days.',
    method: 'get',
    path: '/auth/session',
    access: 'staff',
    response: sessionSchema,
  },
  switchBrand: {
    summary:
      'Replace the session with one in another brand of the same address.',
    method: 'post',
    path: '/auth/switch-brand',
    access: 'manager',
    body: z.object({brandId: idSchema}),
    response: signInResultSchema,
  },
  signOut: {
    summary: 'End the current session.',
    method: 'post',
    path: '/auth/sign-out',
    access: 'staff',
    status: 204,
  },
  registerDevice: {
    summary: 'Store this phone’s push token for as long as the session lasts.',
    method: 'post',
    path: '/device-tokens',
    access: 'manager',
    body: z.object({
      token: defineRequiredLine('device token', 400),
      platform: z.enum(['ios', 'android']),
    }),
    status: 204,
  },
} satisfies EndpointGroup;
