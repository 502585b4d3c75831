import {difference, takeWhile} from 'es-toolkit';
import {hashContent} from '../contentHash';
import type {GoogleClient} from './client';
import {hasStatus} from './errors';
import type {NoticeQuota} from './noticeQuota';
import type {GoogleMessage, GoogleObject, ResourceName} from './resources';

const MAX_STORED_MESSAGES = 10;
/** Pruning to fewer than the maximum lets most updates go out in one request. */
const RETAINED_MESSAGE_COUNT = 5;

/** What Google is known to hold. It has no personal details, so it can be stored. */
export interface ObjectSnapshot {
  balanceHash: string;
  messageIds: GoogleMessage['id'][];
  hasUsers: boolean;
  /** Absent when the snapshot was read back from Google, which adds fields of its own. */
  content?: {hash: string; fieldNames: string[]};
}

/** What Google should hold, and the means to write it. */
export interface ObjectSync {
  client: GoogleClient;
  quota: NoticeQuota;
  signal: AbortSignal;
  name: ResourceName;
  content: GoogleObject & {id: string};
  /** Newest first. */
  messages: GoogleMessage[];
}

function hashBalance({
  loyaltyPoints,
  secondaryLoyaltyPoints,
}: GoogleObject): string {
  return hashContent([
    loyaltyPoints?.balance?.string,
    secondaryLoyaltyPoints?.balance?.string,
  ]);
}

function takeSnapshot(
  stored: GoogleObject,
  writtenContent?: GoogleObject,
): ObjectSnapshot {
  return {
    balanceHash: hashBalance(stored),
    messageIds: stored.messages?.map(message => message.id) ?? [],
    hasUsers: stored.hasUsers ?? false,
    content: writtenContent && {
      hash: hashContent(writtenContent),
      fieldNames: Object.keys(writtenContent),
    },
  };
}

/** Returns undefined if Google has no such object. */
export async function fetchSnapshot({
  client,
  name,
  content,
  signal,
}: ObjectSync): Promise<ObjectSnapshot | undefined> {
  try {
    return takeSnapshot(await client.getResource(name, content.id, signal));
  } catch (error) {
    if (!hasStatus(error, 404)) throw error;
    return undefined;
  }
}

export async function insertObject({
  client,
  name,
  content,
  messages,
  signal,
}: ObjectSync): Promise<ObjectSnapshot> {
  const body = {
    ...content,
    messages: messages.slice(0, RETAINED_MESSAGE_COUNT).reverse(),
  };
  return takeSnapshot(await client.insertResource(name, body, signal), content);
}

function writeContent(
  {client, quota, name, content, signal}: ObjectSync,
  snapshot: ObjectSnapshot,
  messages: GoogleMessage[],
): Promise<GoogleObject> {
  // A patch would keep the fields that have to go, such as the name on a voided card.
  const canPatch =
    snapshot.content &&
    difference(snapshot.content.fieldNames, Object.keys(content)).length === 0;

  function write(notifies: boolean) {
    const body = {
      ...content,
      messages,
      notifyPreference: notifies ? 'NOTIFY_ON_UPDATE' : undefined,
    };
    return client.writeResource(
      name,
      canPatch ? 'patch' : 'update',
      body,
      signal,
    );
  }

  const hasNewBalance =
    content.loyaltyPoints && hashBalance(content) !== snapshot.balanceHash;
  return hasNewBalance ? quota.writeWithNotice(write) : write(false);
}

function addMessage(
  {client, quota, content, signal}: ObjectSync,
  message: GoogleMessage,
): Promise<GoogleObject> {
  return quota.writeWithNotice(notifies =>
    client.addMessage(
      content.id,
      notifies ? {...message, messageType: 'TEXT_AND_NOTIFY'} : message,
      signal,
    ),
  );
}

/** Sends what differs from `snapshot`. With `forcesWrite`, unchanged content is written too. */
export async function updateObject(
  sync: ObjectSync,
  snapshot: ObjectSnapshot,
  forcesWrite: boolean,
): Promise<ObjectSnapshot> {
  const newMessages = takeWhile(
    sync.messages,
    message => !snapshot.messageIds.includes(message.id),
  );
  const needsPruning =
    snapshot.messageIds.length + newMessages.length > MAX_STORED_MESSAGES;
  let stored: GoogleObject | undefined;

  if (
    forcesWrite ||
    needsPruning ||
    snapshot.content?.hash !== hashContent(sync.content)
  ) {
    const retainedMessages = sync.messages
      .slice(newMessages.length, MAX_STORED_MESSAGES)
      .slice(0, RETAINED_MESSAGE_COUNT);
    stored = await writeContent(sync, snapshot, retainedMessages.reverse());
  }
  for (const message of newMessages.reverse())
    stored = await addMessage(sync, message);

  return stored ? takeSnapshot(stored, sync.content) : snapshot;
}
