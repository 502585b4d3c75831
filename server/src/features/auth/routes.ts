import {authEndpoints} from '@stampwell/domain';
import {runQueued} from '../../db/runQueued';
import {defineRoute} from '../../http/route';
import {saveDeviceToken} from './deviceTokens';
import {sendEmailCode} from './emailCodes';
import {signInMember, switchBrand} from './memberSignIn';
import {describeSession, endSession, renewSession} from './sessions';
import {limitSignInRate} from './signInRateLimit';
import {signInStaff} from './staffSignIn';

export const authRoutes = [
  defineRoute(
    authEndpoints.requestEmailCode,
    async (context, {body, request}) => {
      await limitSignInRate(context, request);
      await sendEmailCode(context, body.email);
    },
  ),
  defineRoute(
    authEndpoints.verifyEmailCode,
    async (context, {body, request}) => {
      await limitSignInRate(context, request);
      return signInMember(context, body.email, body.code);
    },
  ),
  defineRoute(authEndpoints.signInStaff, async (context, {body, request}) => {
    await limitSignInRate(context, request);
    return runQueued(`sign-ins:${body.brandCode}`, () =>
      signInStaff(context, body),
    );
  }),
  defineRoute(authEndpoints.getSession, async (context, {actor, sessionId}) => {
    await renewSession(context, sessionId);
    return describeSession(context, actor);
  }),
  defineRoute(authEndpoints.switchBrand, (context, {actor, sessionId, body}) =>
    switchBrand(context, actor, sessionId, body.brandId),
  ),
  defineRoute(authEndpoints.signOut, (context, {sessionId}) =>
    endSession(context, sessionId),
  ),
  defineRoute(authEndpoints.registerDevice, ({db}, {sessionId, body}) =>
    saveDeviceToken(db, sessionId, body),
  ),
];
