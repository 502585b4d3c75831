import {idSchema, Refusal} from '@stampwell/domain';
import type {Request} from 'express';
import * as z from 'zod';

const tokenSchema = z.string().regex(/^[\w-]{1,64}$/);

/** Looks the route's `:token` up with `find`. A malformed or unknown token is a `not_found` refusal. */
export async function resolveToken<Resource>(
  request: Request,
  find: (token: string) => Promise<Resource | undefined>,
): Promise<Resource> {
  const token = tokenSchema.safeParse(request.params.token).data;
  const resource = token === undefined ? undefined : await find(token);
  if (resource === undefined) {
    throw new Refusal(
      'not_found',
      'This link does not lead anywhere. Check that it was copied whole, or ask at the shop.',
    );
  }
  return resource;
}

/** The route parameter `name` as a UUID. Anything else is a `not_found` refusal. */
export function readIdParam(request: Request, name: string): string {
  const id = idSchema.safeParse(request.params[name]).data;
  if (!id) throw new Refusal('not_found');
  return id;
}
