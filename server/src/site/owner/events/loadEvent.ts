import type {BrandEvent} from '@stampwell/domain';
import type {Request, Response} from 'express';
import type {Context} from '../../../context';
import type {Actor} from '../../../features/auth/actor';
import {getEvent} from '../../../features/events/events';
import {readIdParam} from '../../params';
import {getActor} from '../access';

export interface EventScope {
  actor: Actor;
  event: BrandEvent;
}

/** The signed-in member, and their brand's event with the route's `:eventId`. */
export async function loadEvent(
  context: Context,
  request: Request,
  response: Response,
): Promise<EventScope> {
  const actor = getActor(response);
  return {
    actor,
    event: await getEvent(
      context,
      actor.brand,
      readIdParam(request, 'eventId'),
    ),
  };
}
