import {mapValues} from 'es-toolkit';
import {zipSync} from 'fflate';
import writeExcelFile from 'write-excel-file/universal';

const SCHEMA_URL = 'http://schemas.openxmlformats.org';
const RELATIONSHIP_URL = `${SCHEMA_URL}/officeDocument/2006/relationships`;
const NAMESPACES = `xmlns="${SCHEMA_URL}/spreadsheetml/2006/main" xmlns:r="${RELATIONSHIP_URL}"`;
const DIRECTORY_RECORD_SIGNATURE = 'PK\x01\x02';
const UNCOMPRESSED_SIZE_OFFSET = 24;

export async function buildWorkbook(contents) {
  const blob = await writeExcelFile(contents).toBlob();
  return Buffer.from(await blob.arrayBuffer());
}

export function buildTextCells(...texts) {
  return texts
    .map(text => `<c t="inlineStr"><is><t>${text}</t></is></c>`)
    .join('');
}

function buildRelationships(targetsByType) {
  const items = Object.entries(targetsByType).map(
    ([type, target]) =>
      `<Relationship Id="${type}" Type="${RELATIONSHIP_URL}/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${SCHEMA_URL}/package/2006/relationships">${items.join('')}</Relationships>`;
}

/** A workbook from XML fragments. Style 1 is a built-in date format, and style 2 is `formatCode`. */
export function buildXmlWorkbook({
  rows,
  sharedStrings = '',
  formatCode = 'General',
  date1904 = false,
  transformXml = xml => xml,
}) {
  const xmlByPath = {
    'xl/sheet.xml': `<worksheet ${NAMESPACES}><sheetData>${rows}</sheetData></worksheet>`,
    'xl/strings.xml': `<sst ${NAMESPACES}>${sharedStrings}</sst>`,
    'xl/styles.xml': `<styleSheet ${NAMESPACES}>
      <numFmts><numFmt numFmtId="164" formatCode='${formatCode}'/></numFmts>
      <cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="164"/></cellXfs></styleSheet>`,
    'xl/workbook.xml': `<workbook ${NAMESPACES}><workbookPr date1904="${date1904}"/>
      <sheets><sheet name="Members" sheetId="1" r:id="worksheet"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': buildRelationships({
      worksheet: '/xl/sheet.xml',
      sharedStrings: 'strings.xml',
      styles: 'styles.xml',
    }),
    '_rels/.rels': buildRelationships({officeDocument: 'xl/workbook.xml'}),
  };
  const entries = mapValues(
    xmlByPath,
    xml => new Uint8Array(Buffer.from(transformXml(xml))),
  );
  return Buffer.from(zipSync(entries));
}

/** Overwrites the unpacked size that the archive declares for its first entry. */
export function setDeclaredSize(workbook, byteCount) {
  const recordOffset = workbook.indexOf(DIRECTORY_RECORD_SIGNATURE);
  workbook.writeUInt32LE(byteCount, recordOffset + UNCOMPRESSED_SIZE_OFFSET);
  return workbook;
}
