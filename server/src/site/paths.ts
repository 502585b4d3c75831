import type {BrandEvent} from '@stampwell/domain';

export const SIGN_IN_PATH = '/sign-in';
export const SIGN_UP_PATH = '/sign-up';
export const CODE_PATH = '/sign-in/code';
export const SIGN_OUT_PATH = '/sign-out';
export const BRANDS_PATH = '/brands';
export const NEW_BRAND_PATH = '/brands/new';
export const CARD_PREVIEW_PATH = '/brands/card-preview';

/** The brand is part of every owner URL, so two tabs on different brands stay apart. */
export function buildBrandPath(brandId: string, ...segments: string[]): string {
  return [BRANDS_PATH, brandId, ...segments].join('/');
}

export function buildEventPath(
  {brandId, id}: BrandEvent,
  ...segments: string[]
): string {
  return buildBrandPath(brandId, 'events', id, ...segments);
}

/** Links and redirects omit the origin, so the site also works under a host other than PUBLIC_URL's. */
export function getUrlPath(url: string): string {
  return new URL(url).pathname;
}
