import {isEqual, isNull, omit, omitBy} from 'es-toolkit';
import {
  messageSchema,
  resourceSchemas,
  type StoredClass,
  type StoredObject,
} from './googleSchemas';
import {fetchLocalUrl, isLocalUrl} from './loopback';

const MAX_NOTICES = 3;
const NOTICE_WINDOW_MS = 24 * 60 * 60 * 1000;

export type PassKind = 'loyalty' | 'eventTicket';
export type WriteMethod = 'POST' | 'PUT' | 'PATCH';

export class GoogleRejection extends Error {
  readonly status: number;
  readonly reason: string;

  constructor(status: number, reason: string, message = reason) {
    super(message);
    this.status = status;
    this.reason = reason;
  }
}

/** The fields that a write leaves. A patch keeps omitted fields, and clears null ones. */
function applyWrite(
  method: WriteMethod,
  stored: object | undefined,
  body: object,
): object {
  if (method === 'POST' && stored)
    throw new GoogleRejection(409, 'existingResource');
  if (method !== 'POST' && !stored)
    throw new GoogleRejection(404, 'resourceNotFound');
  if (method !== 'PATCH') return body;

  // Whether Google applies an empty array is unconfirmed, so this assumes that it does not.
  const changes = omitBy(body, value => isEqual(value, []));
  return omitBy({...stored, ...changes}, isNull);
}

function describeBalances({
  loyaltyPoints,
  secondaryLoyaltyPoints,
}: StoredObject): string {
  return [loyaltyPoints, secondaryLoyaltyPoints]
    .flatMap(points =>
      points ? `${points.label}: ${points.balance.string}` : [],
    )
    .join(', ');
}

/** The classes, objects and notices of one Google Wallet issuer, and the rules for writing them. */
export class GoogleIssuer {
  readonly classes = new Map<string, StoredClass>();
  readonly objects = new Map<string, StoredObject>();
  /** The objects that are in someone's wallet. */
  readonly savedObjectIds = new Set<string>();
  readonly notices: {objectId: string; text: string; time: number}[] = [];
  private readonly loadedImageUrls = new Set<string>();

  getObject(id: string) {
    const object = this.objects.get(id);
    if (!object) throw new GoogleRejection(404, 'resourceNotFound');
    return {...object, hasUsers: this.savedObjectIds.has(id)};
  }

  async writeClass(
    kind: PassKind,
    method: WriteMethod,
    id: string,
    body: object,
  ) {
    const content = resourceSchemas[`${kind}Class`].parse(
      applyWrite(method, this.classes.get(id), body),
    );
    await this.loadImage(
      'programLogo' in content ? content.programLogo : content.logo,
    );
    this.classes.set(id, content);
    return {...content, reviewStatus: 'approved'};
  }

  async writeObject(
    kind: PassKind,
    method: WriteMethod,
    id: string,
    body: object,
  ) {
    const previous = this.objects.get(id);
    const content: StoredObject = resourceSchemas[`${kind}Object`].parse(
      applyWrite(method, previous, body),
    );
    if (!this.classes.has(content.classId))
      throw new GoogleRejection(404, 'classNotFound');
    await this.loadImage(content.heroImage);

    if (
      content.notifyPreference &&
      previous &&
      describeBalances(previous) !== describeBalances(content)
    )
      this.addNotice(id, describeBalances(content));
    this.objects.set(id, omit(content, ['notifyPreference']));
    return this.getObject(id);
  }

  addMessage(id: string, body: unknown) {
    const message = messageSchema.parse(body);
    const messages = [...this.getObject(id).messages, message];
    const content = resourceSchemas.loyaltyObject.parse({
      ...this.objects.get(id),
      messages,
    });
    if (message.messageType === 'TEXT_AND_NOTIFY')
      this.addNotice(id, message.body);
    this.objects.set(id, content);
    return this.getObject(id);
  }

  private addNotice(objectId: string, text: string): void {
    const time = Date.now();
    const recentNotices = this.notices.filter(
      notice =>
        notice.objectId === objectId && notice.time > time - NOTICE_WINDOW_MS,
    );
    if (recentNotices.length >= MAX_NOTICES)
      throw new GoogleRejection(403, 'quotaExceeded');
    this.notices.push({objectId, text, time});
  }

  private async loadImage(image: StoredObject['heroImage']): Promise<void> {
    const url = image?.sourceUri.uri;
    if (!url || this.loadedImageUrls.has(url) || !isLocalUrl(url)) return;

    const response = await fetchLocalUrl(url, {method: 'HEAD'}).catch(
      () => undefined,
    );
    if (response?.headers.get('Content-Type') !== 'image/png')
      throw new GoogleRejection(
        400,
        'invalidResource',
        `Image cannot be loaded: ${url}`,
      );
    this.loadedImageUrls.add(url);
  }
}
