import {Refusal, type SignInResult} from '@stampwell/domain';
import {type Context, runInTransaction} from '../../context';
import {
  listMemberships,
  type Membership,
  recordMemberSignIn,
} from '../brands/memberQueries';
import {getBrand} from '../brands/queries';
import type {Actor} from './actor';
import {consumeEmailCode} from './emailCodes';
import {endSession, startSession} from './sessions';

export async function getMemberActor(
  context: Context,
  {id, email, role, brandId}: Membership,
): Promise<Actor> {
  return {id, name: email, role, brand: await getBrand(context, brandId)};
}

async function startMemberSession(
  context: Context,
  membership: Membership,
): Promise<SignInResult> {
  await recordMemberSignIn(context.db, membership.id, context.clock.now());
  return startSession(context, await getMemberActor(context, membership));
}

/** Signs in to the brand that the address used last. */
export async function signInMember(
  context: Context,
  email: string,
  code: string,
): Promise<SignInResult> {
  await consumeEmailCode(context, email, code);
  const [membership] = await listMemberships(context.db, email);
  if (!membership)
    throw new Refusal(
      'forbidden',
      'This address has no brand yet. Set one up on the website first.',
    );
  return startMemberSession(context, membership);
}

export function switchBrand(
  context: Context,
  member: Actor,
  sessionId: string,
  brandId: string,
): Promise<SignInResult> {
  return runInTransaction(context, async tx => {
    const memberships = await listMemberships(tx.db, member.name);
    const membership = memberships.find(
      candidate => candidate.brandId === brandId,
    );
    if (!membership) throw new Refusal('not_found');

    await endSession(tx, sessionId);
    return startMemberSession(tx, membership);
  });
}
