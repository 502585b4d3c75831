import {Refusal} from '@stampwell/domain';
import {Router} from 'express';
import type {Context} from '../context';
import {findLogo, getBrand} from '../features/brands/queries';
import {LOGO_PATH} from '../urls';
import {CACHE_IMMUTABLE, CACHE_ONE_DAY} from './assets/routes';
import {readIdParam} from './params';
import {getUrlPath} from './paths';

const ICON_PATH = '/icons';
export const ICON_SIZES = [180, 192, 512] as const;
/** Keeps a logo inside the circle to which Android may mask an icon. */
const LOGO_PADDING_FRACTION = 0.22;

type IconSize = (typeof ICON_SIZES)[number];

/** The card's home-screen icon. */
export function buildIconPath(brandId: string, size: IconSize): string {
  return `${ICON_PATH}/${brandId}/${size}.png`;
}

export function createBrandImageRouter(context: Context): Router {
  const router = Router();

  router.get(
    `${LOGO_PATH}/:brandId/:version.png`,
    async (request, response) => {
      const {id, logoUrl} = await getBrand(
        context,
        readIdParam(request, 'brandId'),
      );
      if (!logoUrl || getUrlPath(logoUrl) !== request.path)
        throw new Refusal('not_found');
      const logo = await findLogo(context.db, id);
      response
        .set({
          'Cache-Control': CACHE_IMMUTABLE,
          'Cross-Origin-Resource-Policy': 'cross-origin',
        })
        .type('png')
        .send(logo);
    },
  );

  router.get(`${ICON_PATH}/:brandId/:size.png`, async (request, response) => {
    const size = ICON_SIZES.find(
      candidate => String(candidate) === request.params.size,
    );
    if (!size) throw new Refusal('not_found');
    const brand = await getBrand(context, readIdParam(request, 'brandId'));
    // The Stampwell mark, which replaces a missing logo, has its own padding.
    const padding = brand.logoUrl
      ? Math.round(size * LOGO_PADDING_FRACTION)
      : 0;
    const icon = await context.wallets.images.renderIcon(brand, size, padding);
    response.set('Cache-Control', CACHE_ONE_DAY).type('png').send(icon);
  });

  return router;
}
