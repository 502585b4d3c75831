import {Refusal} from '@stampwell/domain';
import {type Request, Router} from 'express';
import type {Context} from '../../../context';
import {getBrand} from '../../../features/brands/queries';
import {describeCard} from '../../../features/cards/cardDescription';
import {
  consumeCardHandoff,
  findCardHandoff,
} from '../../../features/cards/handoffs';
import {getCardToken} from '../../../features/cards/queries';
import {buildTokenPath, TOKEN_PATHS} from '../../../urls';
import {handleForm} from '../../forms/handleForm';
import {runOnce} from '../../forms/runOnce';
import {resolveToken} from '../../params';
import {sendPage} from '../../sendPage';
import {HandoffPage} from './HandoffPage';

const HANDOFF_ROUTE = `${TOKEN_PATHS.cardHandoff}/:token` as const;

async function claimCard(tx: Context, handoffToken: string) {
  const cardToken = await consumeCardHandoff(tx, handoffToken);
  const card = cardToken && (await describeCard(tx, cardToken));
  if (!card) throw new Refusal('not_found');
  return {cardNumber: card.number};
}

export function createHandoffRouter(context: Context): Router {
  const router = Router();

  async function resolveHandoff(request: Request) {
    const {brandId, isUsable} = await resolveToken(request, token =>
      findCardHandoff(context, token),
    );
    return {brand: await getBrand(context, brandId), isUsable};
  }

  // Camera and messaging apps fetch a link to preview it, so only a post uses it up.
  router.get(HANDOFF_ROUTE, async (request, response) => {
    const handoff = await resolveHandoff(request);
    sendPage(
      response,
      <HandoffPage {...handoff} />,
      handoff.isUsable ? 200 : 410,
    );
  });

  router.post(HANDOFF_ROUTE, async (request, response) => {
    const {brand} = await resolveHandoff(request);
    await handleForm(context, request, response, {
      async submit({key}) {
        const {cardNumber} = await runOnce(context, brand.id, key, tx =>
          claimCard(tx, request.params.token),
        );
        return buildTokenPath(
          'card',
          await getCardToken(context.db, cardNumber),
        );
      },
      renderPage: async form => (
        <HandoffPage {...await resolveHandoff(request)} form={form} />
      ),
    });
  });

  return router;
}
