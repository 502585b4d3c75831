import type {Brand, WalletProvider} from '@stampwell/domain';
import type {Settings} from '../settings';
import {getImageVersion} from './images';

/** The prefix of the calls that iPhones and Google make. */
export const WALLET_PATH = '/wallet';
export const APPLE_SERVICE_PATH = `${WALLET_PATH}/apple`;
export const GOOGLE_CALLBACK_PATH = `${WALLET_PATH}/google/callback`;
export const GOOGLE_IMAGE_PATH = `${WALLET_PATH}/google/images`;

/** Appended to the URL of a card's or ticket's page, these add it to a wallet. */
export const SAVE_PATH_SUFFIXES: Record<WalletProvider, string> = {
  apple: '/apple.pkpass',
  google: '/google',
};

/** The URL is versioned, because Google caches images by URL. */
export function buildGoogleImageUrl(
  {publicUrl}: Settings,
  brand: Brand,
  name: 'logo' | `stamps-${number}`,
): string {
  return `${publicUrl}${GOOGLE_IMAGE_PATH}/${brand.id}/${getImageVersion(brand)}/${name}.png`;
}
