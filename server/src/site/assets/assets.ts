import {readFileSync} from 'node:fs';
import {join, parse} from 'node:path';
import unicodeRanges from '@fontsource/nunito/unicode.json';
import {palette} from '@stampwell/domain';
import {kebabCase} from 'es-toolkit';
import {computeHash} from '../../secrets';
import {drawStampIcon} from './stampIcon';

export const ASSET_PATH = '/assets';
export const THEME_PATH = '/themes';

const contentByFileName = new Map<string, Buffer>();

export function findAsset(fileName: string): Buffer | undefined {
  return contentByFileName.get(fileName);
}

/** Returns the asset's URL. It holds a hash of the content, so browsers may cache it forever. */
function registerAsset(fileName: string, content: Buffer | string): string {
  const {name, ext} = parse(fileName);
  const bytes = Buffer.from(content);
  const contentHash = computeHash(bytes.toString('base64')).toString(
    'hex',
    0,
    6,
  );
  const hashedFileName = `${name}.${contentHash}${ext}`;
  contentByFileName.set(hashedFileName, bytes);
  return `${ASSET_PATH}/${hashedFileName}`;
}

function buildFontFaces(weight: number): string[] {
  return Object.entries(unicodeRanges).map(([subset, unicodeRange]) => {
    const fileName = `nunito-${subset}-${weight}-normal.woff2`;
    const url = registerAsset(
      fileName,
      readFileSync(require.resolve(`@fontsource/nunito/files/${fileName}`)),
    );
    return `@font-face{font-family:Nunito;font-weight:${weight};font-display:swap;src:url(${url});unicode-range:${unicodeRange}}`;
  });
}

function buildPaletteRule(): string {
  const declarations = Object.entries(palette).map(
    ([name, color]) => `--${kebabCase(name)}:${color}`,
  );
  return `:root{${declarations.join(';')}}`;
}

function registerStylesheet(
  fileName: string,
  fontWeights: number[],
  partNames: string[],
): string {
  const parts = partNames.map(name =>
    readFileSync(join(__dirname, 'styles', `${name}.css`), 'utf8'),
  );
  return registerAsset(
    fileName,
    [...fontWeights.flatMap(buildFontFaces), buildPaletteRule(), ...parts].join(
      '\n',
    ),
  );
}

function registerScript(fileName: string): string {
  return registerAsset(
    fileName,
    readFileSync(join(__dirname, 'scripts', fileName)),
  );
}

const SHARED_STYLES = ['base', 'components', 'forms', 'pass'];

export const assetUrls = {
  favicon: registerAsset('favicon.svg', drawStampIcon(palette.primary, 32)),
  // One font weight fewer keeps a customer page small when a name needs a second subset.
  customerStyles: registerStylesheet(
    'customer.css',
    [500, 800],
    [...SHARED_STYLES, 'customer'],
  ),
  ownerStyles: registerStylesheet(
    'owner.css',
    [500, 700, 800],
    [
      ...SHARED_STYLES,
      'owner',
      'ownerComponents',
      'setup',
      'poster',
      'imports',
      'landing',
    ],
  ),
  buttonsScript: registerScript('buttons.js'),
  setupScript: registerScript('setup.js'),
  refreshScript: registerScript('refresh.js'),
};

/** The stylesheet that sets a brand's colors. The content policy forbids inline styles. */
export function buildThemeUrl(cardColor: string): string {
  return `${THEME_PATH}/${cardColor.slice(1)}.css`;
}
