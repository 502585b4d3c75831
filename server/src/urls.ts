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

type TokenPage = keyof typeof TOKEN_PATHS;

export function buildTokenPath(page: TokenPage, token: string): string {
  return `${TOKEN_PATHS[page]}/${token}`;
}

export function buildTokenUrl(
  {publicUrl}: Settings,
  page: TokenPage,
  token: string,
): string {
  return publicUrl + buildTokenPath(page, token);
}

export function buildLogoUrl(
  {publicUrl}: Settings,
  brandId: string,
  logoVersion: number,
): string {
  return `${publicUrl}${LOGO_PATH}/${brandId}/${logoVersion}.png`;
}
