import {Refusal} from '@stampwell/domain';
import type {Request, RequestHandler, Response} from 'express';
import type {Context} from '../../context';
import type {Actor} from '../../features/auth/actor';
import {getMemberActor} from '../../features/auth/memberSignIn';
import {findSiteSessionEmail} from '../../features/auth/siteSessions';
import {listMemberships} from '../../features/brands/memberQueries';
import {readIdParam} from '../params';
import {SIGN_IN_PATH} from '../paths';
import {sessionCookie} from './cookies';

export async function findSignedInEmail(
  context: Context,
  request: Request,
): Promise<string | undefined> {
  const token = sessionCookie.read(context.settings, request);
  return token ? findSiteSessionEmail(context, token) : undefined;
}

export function requireSignIn(context: Context): RequestHandler {
  return async (request, response, next) => {
    response.locals.email = await findSignedInEmail(context, request);
    if (response.locals.email) return next();
    // A redirect would lose what was typed; the error page keeps it.
    if (request.method === 'POST') throw new Refusal('unauthorized');
    response.redirect(303, SIGN_IN_PATH);
  };
}

/** The address that `requireSignIn` authenticated. */
export function getSignedInEmail(response: Response): string {
  return response.locals.email;
}

/** Checks on every request that the address is a member of the route's `:brandId`. */
export function requireMembership(context: Context): RequestHandler {
  return async (request, response, next) => {
    const brandId = readIdParam(request, 'brandId');
    const memberships = await listMemberships(
      context.db,
      getSignedInEmail(response),
    );
    const membership = memberships.find(
      candidate => candidate.brandId === brandId,
    );
    if (!membership) {
      throw new Refusal(
        'not_found',
        'This brand does not exist, or your address has no access to it.',
      );
    }
    response.locals.actor = await getMemberActor(context, membership);
    next();
  };
}

/** The member that `requireMembership` authorized. */
export function getActor(response: Response): Actor {
  return response.locals.actor;
}

export const requireOwner: RequestHandler = (_request, response, next) => {
  if (getActor(response).role !== 'owner') {
    throw new Refusal(
      'forbidden',
      'Only the brand’s owner can open this page.',
    );
  }
  next();
};
