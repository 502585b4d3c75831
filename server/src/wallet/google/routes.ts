import {
  idSchema,
  MAX_STAMPS_FOR_GIFT,
  parseInput,
  Refusal,
} from '@stampwell/domain';
import {attempt} from 'es-toolkit';
import {type Response, Router} from 'express';
import sql from 'sql-template-tag';
import * as z from 'zod';
import type {Context} from '../../context';
import {getBrand} from '../../features/brands/queries';
import {CACHE_ONE_DAY} from '../../site/assets/routes';
import {readIdParam} from '../../site/params';
import {enqueuePasses} from '../delivery/outbox';
import {findPass, PASS_REQUEST_LIMIT} from '../passes';
import {GOOGLE_CALLBACK_PATH, GOOGLE_IMAGE_PATH} from '../paths';

const LOGO_SIZE = 660;
/** Google crops the logo to a circle, which this margin keeps a square logo inside. */
const LOGO_PADDING = 99;
/** In points. It gives the strip the proportions of Google's hero image. */
const HERO_HEIGHT = 122;
const HERO_SCALE = 3;

const stampCountSchema = z.coerce
  .number()
  .int()
  .min(0)
  .max(MAX_STAMPS_FOR_GIFT);

const CALLBACK_MESSAGE =
  'signedMessage must be a JSON string that has an objectId.';
const callbackSchema = z.object({
  signedMessage: z
    .string(CALLBACK_MESSAGE)
    .transform(text => attempt(() => JSON.parse(text))[1])
    .pipe(z.object({objectId: z.string(CALLBACK_MESSAGE)}, CALLBACK_MESSAGE)),
});

function sendImage(response: Response, png: Buffer): void {
  response.set('Cache-Control', CACHE_ONE_DAY).type('png').send(png);
}

export function createGoogleRouter(context: Context): Router {
  const {db, rateLimiter, wallets} = context;
  const router = Router();
  const imagePath = `${GOOGLE_IMAGE_PATH}/:brandId/:version` as const;

  router.get(`${imagePath}/logo.png`, async (request, response) => {
    const brand = await getBrand(context, readIdParam(request, 'brandId'));
    sendImage(
      response,
      await wallets.images.renderIcon(brand, LOGO_SIZE, LOGO_PADDING),
    );
  });

  router.get(`${imagePath}/stamps-:count.png`, async (request, response) => {
    const stampCount = stampCountSchema.safeParse(request.params.count).data;
    if (stampCount === undefined) throw new Refusal('not_found');
    const brand = await getBrand(context, readIdParam(request, 'brandId'));
    sendImage(
      response,
      await wallets.images.renderStrip(
        brand,
        stampCount,
        HERO_HEIGHT,
        HERO_SCALE,
      ),
    );
  });

  // Google reports a save or a removal here. Nothing in the report is trusted, so its signature
  // is not checked: it only causes a delivery, whose response says whether a phone holds the pass.
  router.post(GOOGLE_CALLBACK_PATH, async (request, response) => {
    const {objectId} = parseInput(
      callbackSchema,
      request.body ?? {},
    ).signedMessage;
    const passId = idSchema.safeParse(objectId.split('.')[1]).data;
    if (passId && (await findPass(db, 'google', passId))) {
      await rateLimiter.consume(PASS_REQUEST_LIMIT, passId);
      await enqueuePasses(db, 'urgent', sql`id = ${passId}`);
    }
    response.end();
  });

  return router;
}
