import {Refusal} from '@stampwell/domain';
import {type Request, Router} from 'express';
import type {Context} from '../../../context';
import {TOKEN_PATHS} from '../../../urls';
import {sendPassFile} from '../../../wallet/apple/passFile';
import {refreshPassVersion} from '../../../wallet/apple/passVersion';
import {createSaveLink} from '../../../wallet/google/saveLink';
import {issuePass, PASS_REQUEST_LIMIT} from '../../../wallet/passes';
import {SAVE_PATH_SUFFIXES} from '../../../wallet/paths';
import {
  findSubject,
  isSubjectValid,
  type PassSubject,
} from '../../../wallet/subject';
import {getWalletContext} from '../../../wallet/wallets';
import {resolveToken} from '../../params';

async function resolveValidSubject(
  context: Context,
  kind: PassSubject['kind'],
  request: Request,
): Promise<PassSubject> {
  const subject = await resolveToken(request, token =>
    findSubject(context, kind, token),
  );
  if (!isSubjectValid(subject))
    throw new Refusal(
      'not_found',
      `This ${kind} is no longer valid, so it cannot be added to a wallet.`,
    );
  await context.rateLimiter.consume(PASS_REQUEST_LIMIT, subject.url);
  return subject;
}

/** The targets of the "Add to Wallet" buttons. */
export function createWalletSaveRouter(requestContext: Context): Router {
  const context = getWalletContext(requestContext);
  const {apple, google} = context.wallets;
  const router = Router();

  for (const kind of ['card', 'ticket'] as const) {
    const pagePath = `${TOKEN_PATHS[kind]}/:token`;
    if (apple) {
      router.get(
        pagePath + SAVE_PATH_SUFFIXES.apple,
        async (request, response) => {
          const subject = await resolveValidSubject(context, kind, request);
          const passId = await issuePass(context.db, 'apple', subject);
          const version = await refreshPassVersion(context, passId);
          await sendPassFile(context, apple, version, response);
        },
      );
    }
    if (google) {
      router.get(
        pagePath + SAVE_PATH_SUFFIXES.google,
        async (request, response) => {
          const subject = await resolveValidSubject(context, kind, request);
          response.redirect(await createSaveLink(context, google, subject));
        },
      );
    }
  }
  return router;
}
