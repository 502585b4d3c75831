import {extname} from 'node:path';
import {Router} from 'express';
import {getCardTextColor} from '../../features/cards/cardColors';
import {ASSET_PATH, findAsset, THEME_PATH} from './assets';

export const CACHE_IMMUTABLE = 'public, max-age=31536000, immutable';
export const CACHE_ONE_DAY = 'public, max-age=86400';

export function createAssetRouter(): Router {
  const router = Router();

  router.get(`${ASSET_PATH}/:fileName`, (request, response, next) => {
    const {fileName} = request.params;
    const content = findAsset(fileName);
    if (!content) return next();
    response
      .set('Cache-Control', CACHE_IMMUTABLE)
      .type(extname(fileName))
      .send(content);
  });

  router.get(`${THEME_PATH}/:hexDigits.css`, (request, response, next) => {
    const cardColor = `#${request.params.hexDigits}`;
    if (!/^#[0-9A-F]{6}$/.test(cardColor)) return next();
    response
      .set('Cache-Control', CACHE_ONE_DAY)
      .type('css')
      .send(
        `:root{--brand:${cardColor};--on-brand:${getCardTextColor(cardColor)}}`,
      );
  });

  return router;
}
