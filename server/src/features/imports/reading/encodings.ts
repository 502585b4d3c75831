import {isUtf8} from 'node:buffer';
import {chardet} from 'jschardet';

const UNICODE_ENCODINGS = [
  'utf-8',
  'utf-8-sig',
  'utf-16',
  'utf-16-le',
  'utf-16-be',
  'utf-32',
];
const WESTERN_CODE_PAGE = 'windows-1252';

/** Pakistan is omitted, because Windows there is usually in English. */
const ARABIC_SCRIPT_COUNTRIES =
  'AE BH DZ EG IQ IR JO KW LB LY MA OM QA SA SY TN YE';

/**
 * The code pages in which Windows saves plain text, where that is not the Western one alone.
 * Elsewhere a Western candidate would win over local files, such as Greek names in capitals.
 */
const COUNTRIES_BY_CODE_PAGE = {
  'windows-1250': 'AL BA CZ HR HU MD ME PL RO RS SI SK',
  'windows-1251': 'BG BY KG KZ MK MN RS RU UA',
  [WESTERN_CODE_PAGE]: `JP ${ARABIC_SCRIPT_COUNTRIES}`,
  'windows-1253': 'CY GR',
  'windows-1254': 'AZ TR',
  'windows-1255': 'IL',
  'windows-1256': ARABIC_SCRIPT_COUNTRIES,
  'windows-1257': 'EE LT LV',
  'windows-1258': 'VN',
  cp874: 'TH',
  cp932: 'JP',
  cp949: 'KR',
  gb18030: 'CN',
  big5hkscs: 'HK MO TW',
};

/** GB18030 is the only other code page that the detector does not mistake Western text for. */
const DEFAULT_CODE_PAGES = [WESTERN_CODE_PAGE, 'gb18030'];

/**
 * The code pages that a file from `country` can have. A list of names is too little text to tell
 * all code pages apart: an unrestricted detector reads "Peña" as "Peńa" and "Macías" as "Macнas".
 */
function listCodePages(country: string): string[] {
  const codePages = Object.entries(COUNTRIES_BY_CODE_PAGE)
    .filter(([, countries]) => countries.includes(country))
    .map(([codePage]) => codePage);
  return codePages.length > 0 ? codePages : DEFAULT_CODE_PAGES;
}

/** Undefined if the bytes are not text. */
export function detectEncoding(
  bytes: Buffer,
  country: string,
): string | undefined {
  const {encoding} = chardet.detect(bytes, {
    includeEncodings: [...UNICODE_ENCODINGS, ...listCodePages(country)],
    noMatchEncoding: 'utf-8',
    maxBytes: bytes.length,
  });
  // The decoder skips a byte order mark by itself, and has no name for it.
  return encoding?.replace('-SIG', '');
}

/** Undefined for ASCII and Unicode, which are detected reliably. */
export function buildEncodingNote(
  bytes: Buffer,
  encoding: string,
): string | undefined {
  if (isUtf8(bytes) || /^utf-(16|32)/i.test(encoding)) return undefined;
  return `We assumed that this file’s encoding is ${encoding}. If accents or other letters look wrong below, save it as “CSV UTF-8” (in Excel, under File, Save As) and upload it again.`;
}
