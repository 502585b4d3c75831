import type {RequestHandler} from 'express';
import helmet from 'helmet';
import type {Settings} from '../settings';

export function usesHttps({publicUrl}: Settings): boolean {
  return publicUrl.startsWith('https:');
}

/** Most pages are personal or have a secret URL, so the public ones opt out. */
const setPrivacyHeaders: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  response.setHeader('X-Robots-Tag', 'noindex, nofollow');
  next();
};

export function setSecurityHeaders(settings: Settings): RequestHandler[] {
  const setHelmetHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        scriptSrc: ["'self'"],
        styleSrc: ["'self'"],
        fontSrc: ["'self'"],
        // The set-up page previews a chosen logo from a blob URL.
        imgSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'"],
        manifestSrc: ["'self'"],
        formAction: ["'self'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    // Never sends a path. "no-referrer" would also replace a form post's Origin with "null".
    referrerPolicy: {policy: 'strict-origin'},
    strictTransportSecurity: usesHttps(settings) && {includeSubDomains: false},
    // Browsers ignore these two on an insecure origin, and log an error.
    crossOriginOpenerPolicy: usesHttps(settings),
    originAgentCluster: usesHttps(settings),
    xFrameOptions: {action: 'deny'},
  });
  return [setHelmetHeaders, setPrivacyHeaders];
}
