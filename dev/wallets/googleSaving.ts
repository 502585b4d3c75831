import {randomUUID} from 'node:crypto';
import {noop} from 'es-toolkit';
import * as z from 'zod';
import {verifyAccountJwt} from './googleAuth';
import {type GoogleIssuer, GoogleRejection} from './googleIssuer';
import {fetchLocalUrl, isLocalUrl} from './loopback';

const MAX_JWT_LENGTH = 1800;

/** An existing object is named by its id alone. */
const referenceSchema = z
  .tuple([z.strictObject({id: z.string()})])
  .transform(([{id}]) => id);

const saveClaimsSchema = z.object({
  typ: z.literal('savetowallet'),
  origins: z.array(z.url()),
  payload: z.union([
    z
      .object({loyaltyObjects: referenceSchema})
      .transform(payload => payload.loyaltyObjects),
    z
      .object({eventTicketObjects: referenceSchema})
      .transform(payload => payload.eventTicketObjects),
  ]),
});

/** Returns the id of the object that a save link's JWT names. */
export async function readSaveLink(
  jwt: string,
  accountKey: string,
): Promise<string> {
  if (jwt.length > MAX_JWT_LENGTH)
    throw new GoogleRejection(414, 'linkTooLong');
  return saveClaimsSchema.parse(
    await verifyAccountJwt(jwt, accountKey, 'google'),
  ).payload;
}

/** Adds an object to a wallet or removes it, and tells the issuer's callback, as a best effort. */
export async function applyHolderEvent(
  issuer: GoogleIssuer,
  objectId: string,
  eventType: 'save' | 'del',
): Promise<void> {
  const {classId} = issuer.getObject(objectId);
  if (eventType === 'save') issuer.savedObjectIds.add(objectId);
  else issuer.savedObjectIds.delete(objectId);

  const url = issuer.classes.get(classId)?.callbackOptions?.url;
  if (!url || !isLocalUrl(url)) return;
  await fetchLocalUrl(url, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({
      protocolVersion: 'ECv2SigningOnly',
      signedMessage: JSON.stringify({
        classId,
        objectId,
        eventType,
        nonce: randomUUID(),
      }),
    }),
  }).catch(noop);
}
