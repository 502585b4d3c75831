import * as z from 'zod';
import {MAX_REASON_LENGTH} from '../rules/limits';
import type {EndpointGroup} from './endpoint';
import {
  allowBlank,
  defineLine,
  definePage,
  idParamsSchema,
  pageQuerySchema,
} from './fields';
import {transactionSchema} from './ledger';

const verdictSchema = z.object({
  decision: z.enum(
    ['approve', 'decline'],
    'The decision must be "approve" or "decline".',
  ),
  reason: allowBlank(defineLine('reason', MAX_REASON_LENGTH)),
});
export type Verdict = z.infer<typeof verdictSchema>;

export const requestEndpoints = {
  listRequests: {
    summary: 'List the bills that wait for a manager, oldest first.',
    method: 'get',
    path: '/requests',
    access: 'manager',
    query: pageQuerySchema,
    response: definePage(transactionSchema).extend({total: z.int()}),
  },
  decideRequest: {
    summary: 'Approve or decline a waiting bill. The first decision wins.',
    method: 'post',
    path: '/requests/:id/decide',
    access: 'manager',
    idempotent: true,
    params: idParamsSchema,
    body: verdictSchema,
    response: transactionSchema,
  },
} satisfies EndpointGroup;
