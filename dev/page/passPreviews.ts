import {compact} from 'es-toolkit';
import type {GoogleIssuer} from '../wallets/googleIssuer';
import type {SimulatedIphone} from '../wallets/simulatedIphone';

/** What the dev page shows of a pass in either wallet. */
export interface PassPreview {
  id: string;
  title: string;
  color: string;
  isVoided: boolean;
  logoUrl: string | undefined;
  stripUrl: string | undefined;
  fields: {label: string; value: string}[];
  /** Oldest first. */
  notices: string[];
}

const APPLE_FIELD_KEYS = [
  'holder',
  'guest',
  'balance',
  'gifts',
  'event',
  'start',
  'status',
  'news',
];

function toDataUrl(png: Buffer | undefined): string | undefined {
  return png && `data:image/png;base64,${png.toString('base64')}`;
}

export function listApplePreviews({
  passes,
  notices,
}: SimulatedIphone): PassPreview[] {
  return [...passes].map(([id, {json, files, fields}]) => ({
    id,
    title: json.organizationName,
    color: json.backgroundColor,
    isVoided: json.voided ?? false,
    logoUrl: toDataUrl(files['logo@2x.png']),
    stripUrl: toDataUrl(files['strip@2x.png']),
    fields: APPLE_FIELD_KEYS.flatMap(key =>
      fields.filter(field => field.key === key),
    ),
    notices: notices
      .filter(notice => notice.serialNumber === id)
      .map(notice => notice.text),
  }));
}

export function listGooglePreviews(issuer: GoogleIssuer): PassPreview[] {
  return [...issuer.savedObjectIds].flatMap(id => {
    const object = issuer.getObject(id);
    const passClass = issuer.classes.get(object.classId);
    if (!passClass) return [];

    const isCard = 'programLogo' in passClass;
    const balances = compact([
      object.loyaltyPoints,
      object.secondaryLoyaltyPoints,
    ]);
    const valuesByLabel = {
      Member: object.accountName,
      Guest: object.ticketHolderName,
      ...Object.fromEntries(
        balances.map(({label, balance}) => [label, balance.string]),
      ),
      Event: isCard ? undefined : passClass.eventName.defaultValue.value,
      Status: object.textModulesData.find(module => module.id === 'status')
        ?.body,
      'Latest message': object.messages.at(-1)?.body,
    };
    return {
      id,
      title: passClass.issuerName,
      color: passClass.hexBackgroundColor,
      isVoided: object.state !== 'ACTIVE',
      logoUrl: (isCard ? passClass.programLogo : passClass.logo)?.sourceUri.uri,
      stripUrl: object.heroImage?.sourceUri.uri,
      fields: Object.entries(valuesByLabel).flatMap(([label, value]) =>
        value ? {label, value} : [],
      ),
      notices: issuer.notices
        .filter(notice => notice.objectId === id)
        .map(notice => notice.text),
    };
  });
}
