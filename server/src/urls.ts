import type {Settings} from './settings';

/** The website's pages that are addressed by a token, as `${prefix}/${token}`. */
export const TOKEN_PATHS = {
  join: '/join',
  card: '/card',
  cardHandoff: '/open',
  registration: '/register',
  ticket: '/ticket',
} as const;

export const LOGO_PATH = '/logos';

export function buildTokenUrl(
  {publicUrl}: Settings,
  page: keyof typeof TOKEN_PATHS,
  token: string,
): string {
  return `${publicUrl}${TOKEN_PATHS[page]}/${token}`;
}

export function buildLogoUrl(
  {publicUrl}: Settings,
  brandId: string,
  logoVersion: number,
): string {
  return `${publicUrl}${LOGO_PATH}/${brandId}/${logoVersion}.png`;
}
