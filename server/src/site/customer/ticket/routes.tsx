import {Router} from 'express';
import type {Context} from '../../../context';
import {describeTicket} from '../../../features/events/ticketDescription';
import {TOKEN_PATHS} from '../../../urls';
import {resolveToken} from '../../params';
import {sendPage} from '../../sendPage';
import {ErasedTicketPage} from './ErasedTicketPage';
import {TicketPage} from './TicketPage';

export function createTicketRouter(context: Context): Router {
  const router = Router();

  router.get(`${TOKEN_PATHS.ticket}/:token`, async (request, response) => {
    const description = await resolveToken(request, token =>
      describeTicket(context, token),
    );
    if (description.isErased)
      return sendPage(
        response,
        <ErasedTicketPage brand={description.brand} />,
        410,
      );
    sendPage(
      response,
      <TicketPage
        description={description}
        walletProviders={context.wallets.providers}
      />,
    );
  });

  return router;
}
