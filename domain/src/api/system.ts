import * as z from 'zod';
import type {EndpointGroup} from './endpoint';

export const actionKeySchema = z
  .string()
  .regex(
    /^[\x20-\x7e]{1,200}$/,
    'An Idempotency-Key has 1 to 200 printable ASCII characters.',
  );

export const systemEndpoints = {
  checkHealth: {
    summary: 'Answers 200 while the database answers.',
    method: 'get',
    path: '/health',
    access: 'public',
    response: z.object({status: z.literal('ok')}),
  },
  getOpenApiDocument: {
    summary: 'Describe this API in OpenAPI 3.1.',
    method: 'get',
    path: '/openapi.json',
    access: 'public',
    response: z.looseObject({openapi: z.string()}),
  },
  settleAction: {
    summary:
      'Return the result saved under an idempotency key, or close the key so that a late request is refused.',
    method: 'post',
    path: '/actions/:key/settle',
    access: 'staff',
    params: z.object({key: actionKeySchema}),
    response: z.object({saved: z.boolean(), result: z.unknown().optional()}),
  },
} satisfies EndpointGroup;
