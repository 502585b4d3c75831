import type {Request, RequestHandler, Response} from 'express';
import type {Context} from '../../../context';
import {
  type ActiveCard,
  describeCard,
} from '../../../features/cards/cardDescription';
import {TOKEN_PATHS} from '../../../urls';
import {readNotice} from '../../notices';
import {resolveToken} from '../../params';
import {sendPage} from '../../sendPage';
import {VoidedCardPage} from './VoidedCardPage';

export const CARD_ROUTE = `${TOKEN_PATHS.card}/:token`;

type CardHandler = (
  card: ActiveCard,
  request: Request,
  response: Response,
) => void | Promise<void>;

/** Calls `handle` with the card of a route under CARD_ROUTE, or says that the card is void. */
export function handleActiveCard(
  context: Context,
  handle: CardHandler,
): RequestHandler {
  return async (request, response) => {
    const card = await resolveToken(request, token =>
      describeCard(context, token),
    );
    if (!card.isVoided) return handle(card, request, response);
    sendPage(
      response,
      <VoidedCardPage brand={card.brand} notice={readNotice(request)} />,
      410,
    );
  };
}
