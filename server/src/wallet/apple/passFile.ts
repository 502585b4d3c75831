import {colord} from 'colord';
import {fromUnixTime} from 'date-fns';
import {mapValues} from 'es-toolkit';
import type {Response} from 'express';
import type {PassProps} from 'passkit-generator';
import type {Context} from '../../context';
import {getCardTextColor} from '../../features/cards/cardColors';
import type {BrandImages} from '../images';
import {APPLE_SERVICE_PATH} from '../paths';
import type {PassSubject} from '../subject';
import type {AppleWallet} from '../wallets';
import type {PassVersion} from './passVersion';

// Apple's image sizes, in points.
const ICON_SIZE = 38;
const LOGO_HEIGHT = 50;
/** Half of Apple's maximum, which leaves room for the brand's name and the balance. */
const LOGO_WIDTH = 80;
const STRIP_HEIGHT = 144;

async function renderPassImages(
  images: BrandImages,
  subject: PassSubject,
): Promise<Record<string, Buffer>> {
  const {brand} = subject;
  const files: Record<string, Buffer> = {};
  for (const scale of [1, 2, 3]) {
    const suffix = scale === 1 ? '.png' : `@${scale}x.png`;
    files[`icon${suffix}`] = await images.renderIcon(
      brand,
      ICON_SIZE * scale,
      scale,
    );
    files[`logo${suffix}`] = await images.renderLogo(
      brand,
      LOGO_WIDTH * scale,
      LOGO_HEIGHT * scale,
    );
    if (
      subject.kind === 'card' &&
      !subject.isVoided &&
      brand.programType === 'stamps'
    )
      files[`strip${suffix}`] = await images.renderStrip(
        brand,
        subject.balance,
        STRIP_HEIGHT,
        scale,
      );
  }
  return files;
}

function buildPassJson(
  {settings}: Context,
  apple: AppleWallet,
  {pass, subject, layout, state}: PassVersion,
): PassProps {
  const {name, cardColor} = subject.brand;
  const textColor = colord(getCardTextColor(cardColor)).toRgbString();
  return {
    ...layout.properties,
    formatVersion: 1,
    passTypeIdentifier: apple.settings.passTypeId,
    teamIdentifier: apple.settings.teamId,
    serialNumber: pass.id,
    authenticationToken: pass.authToken,
    webServiceURL: settings.publicUrl + APPLE_SERVICE_PATH,
    sharingProhibited: true,
    organizationName: name,
    logoText: name,
    backgroundColor: colord(cardColor).toRgbString(),
    foregroundColor: textColor,
    labelColor: textColor,
    [layout.style]: mapValues(layout.fields, fields =>
      fields.map(field =>
        field.key === state.noticeKey
          ? {...field, changeMessage: layout.changeMessages[field.key]}
          : field,
      ),
    ),
  };
}

export function formatLastModified({state}: PassVersion): string {
  return fromUnixTime(state.modifiedAt).toUTCString();
}

/** Signed passes are not cached: a version is usually fetched once, and it holds a name. */
export async function sendPassFile(
  context: Context,
  apple: AppleWallet,
  version: PassVersion,
  response: Response,
): Promise<void> {
  const archive = await apple.signer.signPass({
    ...(await renderPassImages(context.wallets.images, version.subject)),
    'pass.json': Buffer.from(
      JSON.stringify(buildPassJson(context, apple, version)),
    ),
  });
  // Not send(), which would apply its own, looser If-Modified-Since comparison.
  response
    .type('application/vnd.apple.pkpass')
    .set({
      'Last-Modified': formatLastModified(version),
      'Content-Length': archive.length,
    })
    .end(archive);
}
