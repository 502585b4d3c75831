import {createPublicKey, randomUUID} from 'node:crypto';
import {Router, urlencoded} from 'express';
import {jwtVerify} from 'jose';
import {SERVICE_ACCOUNT_EMAIL} from './credentials';
import {GoogleRejection} from './googleIssuer';

const GRANT_TYPE = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const TOKEN_AUDIENCE = 'https://oauth2.googleapis.com/token';
const SCOPE = 'https://www.googleapis.com/auth/wallet_object.issuer';

/** Returns the claims of a JWT that the service account signed for `audience`, or undefined. */
export function verifyAccountJwt(
  jwt: string,
  accountKey: string,
  audience: string,
) {
  return jwtVerify(jwt, createPublicKey(accountKey), {
    algorithms: ['RS256'],
    issuer: SERVICE_ACCOUNT_EMAIL,
    requiredClaims: ['iat'],
    audience,
  }).then(
    ({payload}) => payload,
    () => undefined,
  );
}

/** Issues OAuth tokens into `accessTokens`, and requires one of them under `apiPath`. */
export function createAuthRouter(
  accountKey: string,
  accessTokens: Set<string>,
  apiPath: string,
): Router {
  const router = Router();

  router.post('/token', urlencoded(), async ({body}, response) => {
    const claims = await verifyAccountJwt(
      body.assertion,
      accountKey,
      TOKEN_AUDIENCE,
    );
    if (body.grant_type !== GRANT_TYPE || claims?.scope !== SCOPE) {
      response.status(400).json({error: 'invalid_grant'});
      return;
    }
    const token = randomUUID();
    accessTokens.add(token);
    response.json({
      access_token: token,
      token_type: 'Bearer',
      expires_in: 3599,
    });
  });

  router.use(apiPath, ({headers}, _response, next) => {
    if (!accessTokens.has(headers.authorization?.replace('Bearer ', '') ?? ''))
      throw new GoogleRejection(401, 'authError');
    next();
  });
  return router;
}
