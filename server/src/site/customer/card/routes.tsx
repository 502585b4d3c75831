import {Router} from 'express';
import type {Context} from '../../../context';
import {describeCard} from '../../../features/cards/cardDescription';
import {TOKEN_PATHS} from '../../../urls';
import {resolveToken} from '../../params';
import {sendPage} from '../../sendPage';
import {CardPage} from './CardPage';
import {VoidedCardPage} from './VoidedCardPage';

export function createCardRouter(context: Context): Router {
  const router = Router();

  router.get(`${TOKEN_PATHS.card}/:token`, async (request, response) => {
    const card = await resolveToken(request, token =>
      describeCard(context, token),
    );
    if (card.isVoided)
      sendPage(response, <VoidedCardPage brand={card.brand} />, 410);
    else sendPage(response, <CardPage card={card} />);
  });

  return router;
}
