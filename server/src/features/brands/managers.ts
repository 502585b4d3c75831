import {Refusal} from '@stampwell/domain';
import {type Context, runInTransaction} from '../../context';
import {enqueueMail} from '../../mail/mailJob';
import type {Actor} from '../auth/actor';
import {endUserSessions} from '../auth/sessions';
import {insertManager, markManagerRemoved} from './memberQueries';

export function addManager(
  context: Context,
  owner: Actor,
  email: string,
): Promise<Actor> {
  const {brand} = owner;
  return runInTransaction(context, async tx => {
    const manager = await insertManager(tx.db, brand.id, email, tx.clock.now());
    if (!manager)
      throw Refusal.forField(
        'email',
        'That address can already sign in to this brand.',
      );

    await enqueueMail(tx, {
      to: email,
      subject: `You are now a manager of ${brand.name}`,
      text: `${owner.name} has added you as a manager of ${brand.name} on Stampwell.\n\nOpen the Stampwell app, choose Email, and sign in with this address.\n`,
    });
    return {id: manager.id, name: email, role: 'manager', brand};
  });
}

export function removeManager(
  context: Context,
  owner: Actor,
  managerId: string,
): Promise<void> {
  return runInTransaction(context, async tx => {
    const manager = await markManagerRemoved(
      tx.db,
      owner.brand.id,
      managerId,
      tx.clock.now(),
    );
    if (!manager) throw new Refusal('not_found');
    await endUserSessions(tx, manager.id);
  });
}
