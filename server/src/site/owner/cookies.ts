import {millisecondsInDay, millisecondsInHour} from 'date-fns/constants';
import type {CookieOptions, Request, Response} from 'express';
import {SITE_SESSION_LIFETIME_DAYS} from '../../features/auth/siteSessions';
import type {Settings} from '../../settings';
import {usesHttps} from '../securityHeaders';

function getOptions(settings: Settings): CookieOptions {
  return {httpOnly: true, sameSite: 'lax', secure: usesHttps(settings)};
}

function defineCookie(baseName: string, maxAge: number) {
  // The prefix stops a sibling subdomain from setting the cookie. It requires HTTPS.
  function getName(settings: Settings): string {
    return usesHttps(settings) ? `__Host-${baseName}` : baseName;
  }

  return {
    read(settings: Settings, request: Request): string | undefined {
      const value: unknown = request.cookies[getName(settings)];
      return typeof value === 'string' ? value : undefined;
    },
    write(settings: Settings, response: Response, value: string): void {
      response.cookie(getName(settings), value, {
        ...getOptions(settings),
        maxAge,
      });
    },
    clear(settings: Settings, response: Response): void {
      response.clearCookie(getName(settings), getOptions(settings));
    },
  };
}

export const sessionCookie = defineCookie(
  'stampwell_session',
  SITE_SESSION_LIFETIME_DAYS * millisecondsInDay,
);

/** Carries the address from the email form to the code form, so that it is in no URL. */
export const pendingEmailCookie = defineCookie(
  'stampwell_email',
  millisecondsInHour,
);
