import {authEndpoints, emailSchema, parseInput} from '@stampwell/domain';
import {Router} from 'express';
import type {Context} from '../../../context';
import {sendEmailCode} from '../../../features/auth/emailCodes';
import {limitSignInRate} from '../../../features/auth/signInRateLimit';
import {
  endSiteSession,
  startSiteSession,
} from '../../../features/auth/siteSessions';
import {canCreateBrand, isSignUpOpen} from '../../../features/brands/signUp';
import type {RateLimit} from '../../../http/rateLimiter';
import {handleForm} from '../../forms/handleForm';
import {
  CODE_PATH,
  SIGN_IN_PATH,
  SIGN_OUT_PATH,
  SIGN_UP_PATH,
} from '../../paths';
import {sendPage} from '../../sendPage';
import {pendingEmailCookie, sessionCookie} from '../cookies';
import {getStartPath} from '../startPath';
import {CodePage} from './CodePage';
import {EmailPage} from './EmailPage';

/** A double submit must not send a second code, which would invalidate the first. */
const CODES_PER_SUBMISSION_LIMIT: RateLimit = {
  name: 'codes-per-submission',
  maxAttempts: 1,
  windowSeconds: 30,
};

export function createSignInRouter(context: Context): Router {
  const {settings} = context;
  const router = Router();

  for (const path of [SIGN_IN_PATH, SIGN_UP_PATH]) {
    const isSignUp = path === SIGN_UP_PATH;

    router.get(path, (_request, response) =>
      sendPage(response, <EmailPage isSignUp={isSignUp} />),
    );

    router.post(path, (request, response) =>
      handleForm(context, request, response, {
        async submit({values, key}) {
          await limitSignInRate(context, request);
          const {email} = parseInput(
            authEndpoints.requestEmailCode.body,
            values,
          );
          if (
            await context.rateLimiter.tryConsume(
              CODES_PER_SUBMISSION_LIMIT,
              key,
            )
          ) {
            await sendEmailCode(context, email, {
              allowsNewAddress: canCreateBrand(settings, email),
            });
          }
          pendingEmailCookie.write(settings, response, email);
          return CODE_PATH;
        },
        renderPage: form => <EmailPage isSignUp={isSignUp} form={form} />,
      }),
    );
  }

  router.get(CODE_PATH, (request, response) => {
    const email = emailSchema.safeParse(
      pendingEmailCookie.read(settings, request),
    ).data;
    if (!email) return response.redirect(303, SIGN_IN_PATH);
    sendPage(
      response,
      <CodePage email={email} isSignUpOpen={isSignUpOpen(settings)} />,
    );
  });

  router.post(CODE_PATH, (request, response) =>
    handleForm(context, request, response, {
      async submit({values, key}) {
        await limitSignInRate(context, request);
        const {email, code} = parseInput(
          authEndpoints.verifyEmailCode.body,
          values,
        );
        await startSiteSession(context, {email, code, token: key});
        sessionCookie.write(settings, response, key);
        pendingEmailCookie.clear(settings, response);
        return getStartPath(context, email);
      },
      renderPage: form => (
        <CodePage
          email={form.values.email ?? ''}
          isSignUpOpen={isSignUpOpen(settings)}
          form={form}
        />
      ),
    }),
  );

  router.post(SIGN_OUT_PATH, async (request, response) => {
    const token = sessionCookie.read(settings, request);
    if (token) await endSiteSession(context, token);
    sessionCookie.clear(settings, response);
    response.redirect(303, '/');
  });

  return router;
}
