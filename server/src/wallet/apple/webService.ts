import {timingSafeEqual} from 'node:crypto';
import {idSchema, parseInput, Refusal} from '@stampwell/domain';
import {type Request, Router} from 'express';
import * as z from 'zod';
import type {Context} from '../../context';
import {computeHash} from '../../secrets';
import {findPass, PASS_REQUEST_LIMIT} from '../passes';
import type {AppleWallet} from '../wallets';
import {logDeviceMessages} from './deviceLog';
import {formatLastModified, sendPassFile} from './passFile';
import {refreshPassVersion} from './passVersion';
import {
  listChangedPasses,
  registerDevice,
  unregisterDevice,
} from './registrations';

const REGISTRATIONS_PATH = '/v1/devices/:deviceId/registrations/:passTypeId';

const deviceSchema = z.object({
  deviceId: z
    .string(
      'The device identifier must be 1 to 200 letters, digits, dots or hyphens.',
    )
    .regex(/^[\w.-]{1,200}$/),
});
const registrationSchema = z.object({
  // Apple does not fix the length of a token.
  pushToken: z
    .string('pushToken must be 1 to 1,000 hexadecimal digits.')
    .regex(/^[0-9a-f]{1,1000}$/i),
});
/** A tag that this server did not issue lists every pass. */
const updateTagSchema = z.coerce.number().int().catch(0);
const logSchema = z.object({
  logs: z.array(z.string(), 'logs must be a list of strings.'),
});

/** Returns the id of the pass that the request names and holds the token of. */
async function authenticatePass(
  {db}: Context,
  apple: AppleWallet,
  {params, headers}: Request,
): Promise<string> {
  const serialNumber = idSchema.safeParse(params.serialNumber).data;
  const pass = serialNumber && (await findPass(db, 'apple', serialNumber));
  if (
    !pass ||
    params.passTypeId !== apple.settings.passTypeId ||
    !timingSafeEqual(
      computeHash(headers.authorization ?? ''),
      computeHash(`ApplePass ${pass.authToken}`),
    )
  ) {
    throw new Refusal('unauthorized', 'The pass or its token is not known.');
  }
  return pass.id;
}

/** The five calls of Apple's Wallet web service protocol. */
export function createAppleRouter(
  context: Context,
  apple: AppleWallet,
): Router {
  const {db} = context;
  const router = Router();

  router.post(
    `${REGISTRATIONS_PATH}/:serialNumber`,
    async (request, response) => {
      const passId = await authenticatePass(context, apple, request);
      const {deviceId} = parseInput(deviceSchema, request.params);
      const {pushToken} = parseInput(registrationSchema, request.body ?? {});
      await context.rateLimiter.consume(PASS_REQUEST_LIMIT, passId);
      const isNew = await registerDevice(db, {passId, deviceId, pushToken});
      response.status(isNew ? 201 : 200).end();
    },
  );

  router.delete(
    `${REGISTRATIONS_PATH}/:serialNumber`,
    async (request, response) => {
      const passId = await authenticatePass(context, apple, request);
      const {deviceId} = parseInput(deviceSchema, request.params);
      await unregisterDevice(db, passId, deviceId);
      response.end();
    },
  );

  router.get(REGISTRATIONS_PATH, async (request, response) => {
    const {deviceId} = parseInput(deviceSchema, request.params);
    const sinceTag = updateTagSchema.parse(request.query.passesUpdatedSince);
    const changes =
      request.params.passTypeId === apple.settings.passTypeId
        ? await listChangedPasses(db, deviceId, sinceTag)
        : [];
    if (changes.length === 0) {
      response.status(204).end();
      return;
    }
    response.json({
      serialNumbers: changes.map(change => change.passId),
      lastUpdated: String(Math.max(...changes.map(change => change.updateTag))),
    });
  });

  router.get(
    '/v1/passes/:passTypeId/:serialNumber',
    async (request, response) => {
      const passId = await authenticatePass(context, apple, request);
      await context.rateLimiter.consume(PASS_REQUEST_LIMIT, passId);
      const version = await refreshPassVersion(context, passId);
      // Equality, because a later date is no proof of the current version after a database restore.
      if (
        request.headers['if-modified-since'] === formatLastModified(version)
      ) {
        response.status(304).end();
        return;
      }
      await sendPassFile(context, apple, version, response);
    },
  );

  router.post('/v1/log', async (request, response) => {
    await logDeviceMessages(
      context,
      parseInput(logSchema, request.body ?? {}).logs,
    );
    response.end();
  });

  return router;
}
