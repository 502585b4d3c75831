import * as z from 'zod';
import {pinSchema} from './auth';
import type {EndpointGroup} from './endpoint';
import {
  definePage,
  idParamsSchema,
  idSchema,
  instantSchema,
  nameSchema,
  pageQuerySchema,
} from './fields';

const staffLoginSchema = z.object({
  id: idSchema,
  brandId: idSchema,
  name: z.string(),
  active: z.boolean(),
  failedAttempts: z.int().describe('Wrong PINs in the last hour'),
  lockedUntil: instantSchema
    .nullable()
    .describe('Null unless the login is locked now'),
  createdAt: instantSchema,
});
export type StaffLogin = z.infer<typeof staffLoginSchema>;

/** The state of sign-in for phones that the brand has not seen before. */
const brandSignInSchema = z.object({
  brandCode: z.string(),
  lockedUntil: instantSchema.nullable(),
  isClosed: z
    .boolean()
    .describe('New phones stay out until the owner reopens sign-in'),
});
export type BrandSignIn = z.infer<typeof brandSignInSchema>;

export const staffEndpoints = {
  listLogins: {
    summary: 'List the counter logins.',
    method: 'get',
    path: '/staff',
    access: 'owner',
    query: pageQuerySchema,
    response: definePage(staffLoginSchema).extend({signIn: brandSignInSchema}),
  },
  createLogin: {
    summary: 'Add a counter login.',
    method: 'post',
    path: '/staff',
    access: 'owner',
    body: z.object({
      name: nameSchema,
      pin: pinSchema,
      active: z.boolean().default(true),
    }),
    status: 201,
    response: staffLoginSchema,
  },
  updateLogin: {
    summary: 'Rename a login, change its PIN, or switch it off or on.',
    method: 'patch',
    path: '/staff/:id',
    access: 'owner',
    params: idParamsSchema,
    body: z
      .object({name: nameSchema, pin: pinSchema, active: z.boolean()})
      .partial(),
    response: staffLoginSchema,
  },
  unlockLogin: {
    summary: 'Clear a login’s wrong PINs and its lock.',
    method: 'post',
    path: '/staff/:id/unlock',
    access: 'owner',
    params: idParamsSchema,
    response: staffLoginSchema,
  },
  reopenSignIn: {
    summary: 'Clear the brand’s wrong PINs, so that new phones can sign in.',
    method: 'post',
    path: '/brand/reopen-sign-in',
    access: 'owner',
    response: brandSignInSchema,
  },
  changeBrandCode: {
    summary: 'Replace the brand code with a new random one.',
    method: 'post',
    path: '/brand/change-code',
    access: 'owner',
    response: brandSignInSchema,
  },
} satisfies EndpointGroup;
