import {randomBytes} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import * as z from 'zod';
import {SAVE_PATH_SUFFIXES} from '../../server/src/wallet/paths';
import type {ApnsServer} from './apnsServer';
import {PASS_TYPE_ID} from './credentials';
import {fetchLocalUrl} from './loopback';
import {openPassArchive, type PassArchive} from './passArchive';

const RETRY_DELAY_MS = 500;

const changeListSchema = z.object({
  serialNumbers: z.array(z.string()),
  lastUpdated: z.string(),
});

export interface InstalledPass extends PassArchive {
  lastModified: string;
  /** By field key. */
  values: Record<string, string>;
}

async function sendRequest(url: string, init?: RequestInit): Promise<Response> {
  const response = await fetchLocalUrl(url, init);
  if (response.status >= 400)
    throw new Error(
      `Wallet got status=${response.status}: ${await response.text()}`,
    );
  return response;
}

/** The lock-screen text that Wallet shows when `current` replaces `previous`. */
function findNotice(
  previous: InstalledPass,
  current: InstalledPass,
): string | undefined {
  const [field, ...otherFields] = current.fields.filter(
    ({key, value, changeMessage}) =>
      changeMessage && key in previous.values && previous.values[key] !== value,
  );
  if (!field) return undefined;
  return otherFields.length === 0 && field.changeMessage?.includes('%@')
    ? field.changeMessage.replace('%@', () => field.value)
    : 'Pass changed';
}

/** An iPhone's Wallet app: it registers its passes, and fetches the changed ones after each push. */
export class SimulatedIphone {
  readonly deviceId = randomBytes(16).toString('hex');
  readonly pushToken: string;
  /** By serial number. A pass is updated in place. */
  readonly passes = new Map<string, InstalledPass>();
  readonly notices: {serialNumber: string; text: string}[] = [];
  pushCount = 0;
  isSyncing = false;
  private readonly rootCert: string;
  private updateTag: string | undefined;

  constructor(apns: ApnsServer, rootCert: string) {
    this.rootCert = rootCert;
    this.pushToken = apns.registerDevice(PASS_TYPE_ID, () => {
      this.pushCount += 1;
      if (!this.isSyncing) void this.syncUntilCurrent();
    });
  }

  /** Taps "Add to Apple Wallet" on the card's or ticket's page at `pageUrl`. */
  async addPass(pageUrl: string): Promise<InstalledPass> {
    return this.installPass(await this.downloadPass(pageUrl));
  }

  async downloadPass(pageUrl: string): Promise<InstalledPass> {
    return this.readPass(await sendRequest(pageUrl + SAVE_PATH_SUFFIXES.apple));
  }

  async installPass(pass: InstalledPass): Promise<InstalledPass> {
    this.passes.set(pass.json.serialNumber, pass);
    await this.sendRegistration(pass, {
      method: 'POST',
      body: JSON.stringify({pushToken: this.pushToken}),
    });
    return pass;
  }

  async removePass(pass: InstalledPass): Promise<void> {
    this.passes.delete(pass.json.serialNumber);
    await this.sendRegistration(pass, {method: 'DELETE'});
  }

  buildRegistrationsUrl({json}: InstalledPass): string {
    return `${json.webServiceURL}/v1/devices/${this.deviceId}/registrations/${json.passTypeIdentifier}`;
  }

  private sendRegistration(pass: InstalledPass, init: RequestInit) {
    const {serialNumber, authenticationToken} = pass.json;
    return sendRequest(`${this.buildRegistrationsUrl(pass)}/${serialNumber}`, {
      ...init,
      headers: {
        Authorization: `ApplePass ${authenticationToken}`,
        'Content-Type': 'application/json',
      },
    });
  }

  private async readPass(response: Response): Promise<InstalledPass> {
    const archive = openPassArchive(
      new Uint8Array(await response.arrayBuffer()),
      this.rootCert,
    );
    return {
      ...archive,
      lastModified: response.headers.get('Last-Modified') ?? '',
      values: Object.fromEntries(
        archive.fields.map(({key, value}) => [key, value]),
      ),
    };
  }

  private async syncUntilCurrent(): Promise<void> {
    this.isSyncing = true;
    let handledPushCount = 0;
    while (handledPushCount < this.pushCount) {
      const {pushCount} = this;
      try {
        await this.fetchChangedPasses();
        handledPushCount = pushCount;
      } catch {
        await sleep(RETRY_DELAY_MS);
      }
    }
    this.isSyncing = false;
  }

  private async fetchChangedPasses(): Promise<void> {
    const [anyPass] = this.passes.values();
    if (!anyPass) return;

    const query = this.updateTag ? `?passesUpdatedSince=${this.updateTag}` : '';
    const response = await sendRequest(
      this.buildRegistrationsUrl(anyPass) + query,
    );
    if (response.status === 204) return;

    const changes = changeListSchema.parse(await response.json());
    for (const serialNumber of changes.serialNumbers) {
      const pass = this.passes.get(serialNumber);
      if (pass) await this.updatePass(pass);
    }
    this.updateTag = changes.lastUpdated;
  }

  private async updatePass(pass: InstalledPass): Promise<void> {
    const {webServiceURL, serialNumber, authenticationToken} = pass.json;
    const response = await sendRequest(
      `${webServiceURL}/v1/passes/${PASS_TYPE_ID}/${serialNumber}`,
      {
        headers: {
          Authorization: `ApplePass ${authenticationToken}`,
          'If-Modified-Since': pass.lastModified,
        },
      },
    );
    if (response.status === 304) return;

    const updatedPass = await this.readPass(response);
    const text = findNotice(pass, updatedPass);
    if (text) this.notices.push({serialNumber, text});
    Object.assign(pass, updatedPass);
  }
}
