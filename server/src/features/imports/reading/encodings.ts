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

/** The code page in which Windows saves plain text, where it is not the Western one. */
const COUNTRIES_BY_CODE_PAGE = {
  'windows-1250': 'AL BA CZ HR HU MD ME PL RO RS SI SK',
  'windows-1251': 'BG BY KG KZ MK MN RS RU UA',
  'windows-1253': 'CY GR',
  'windows-1254': 'AZ TR',
  'windows-1255': 'IL',
  'windows-1256': 'AE BH DZ EG IQ IR JO KW LB LY MA OM PK QA SA SY TN YE',
  'windows-1257': 'EE LT LV',
  'windows-1258': 'VN',
  cp874: 'TH',
  cp932: 'JP',
  cp949: 'KR',
  gb18030: 'CN',
  big5hkscs: 'HK MO TW',
};

/**
 * The encodings that a file from `country` can have. A list of names is too little text to tell
 * all code pages apart: an unrestricted detector reads "Peña" as "Peńa".
 */
function listCandidateEncodings(country: string): string[] {
  const codePages = Object.entries(COUNTRIES_BY_CODE_PAGE)
    .filter(([, countries]) => countries.includes(country))
    .map(([codePage]) => codePage);
  return [
    ...UNICODE_ENCODINGS,
    ...(codePages.length > 0 ? codePages : [WESTERN_CODE_PAGE]),
  ];
}

/** Undefined if the bytes are not text. */
export function detectEncoding(
  bytes: Buffer,
  country: string,
): string | undefined {
  const {encoding} = chardet.detect(bytes, {
    includeEncodings: listCandidateEncodings(country),
    noMatchEncoding: 'utf-8',
    maxBytes: bytes.length,
  });
  // The decoder skips a byte order mark by itself, and has no name for it.
  return encoding?.replace('-SIG', '');
}
