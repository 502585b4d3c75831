import {palette} from '@stampwell/domain';
import type {ActiveCard} from '../../../features/cards/cardDescription';
import {buildIconPath, ICON_SIZES} from '../../brandImages';
import {getUrlPath} from '../../paths';

/** The web app manifest. Its scope is one card, so a phone can install the cards of several brands. */
export function buildManifest({brand, url}: ActiveCard) {
  const cardPath = getUrlPath(url);
  return {
    id: cardPath,
    start_url: cardPath,
    scope: cardPath,
    name: brand.name,
    display: 'standalone',
    theme_color: brand.cardColor,
    background_color: palette.page,
    icons: ICON_SIZES.map(size => ({
      src: buildIconPath(brand.id, size),
      sizes: `${size}x${size}`,
      type: 'image/png',
      purpose: 'any maskable',
    })),
  };
}
