import {Refusal} from '@stampwell/domain';
import {range, uniqBy} from 'es-toolkit';
import {findHeader} from '../../parsing/columns';
import {cleanRows, readTopRows, type Sheet} from '../sheet';
import {
  type Archive,
  findElement,
  openArchive,
  readRelationships,
  type Relationship,
} from './archive';
import {readNumberFormats} from './numberFormats';
import {readSharedStrings} from './strings';
import {readWorksheetRows, type Workbook} from './worksheet';
import {parseBoolean} from './xml';

interface Worksheet {
  name?: string;
  path: string;
}

function findPath(relationships: Relationship[], type: string) {
  return relationships.find(relationship => relationship.type === type)?.path;
}

async function listVisibleWorksheets(
  archive: Archive,
  workbookPath: string,
  relationships: Relationship[],
): Promise<Worksheet[]> {
  const pathsById = new Map(relationships.map(({id, path}) => [id, path]));
  const list = await findElement(archive, workbookPath, 'sheets');
  const worksheets = (list?.children ?? []).flatMap(({attributes}) => {
    const [, id] =
      Object.entries(attributes).find(([key]) => key.endsWith(':id')) ?? [];
    const path = pathsById.get(id);
    const {state = 'visible'} = attributes;
    return path && state === 'visible' ? {name: attributes.name, path} : [];
  });
  // An entry that was read repeatedly would evade the limit on unpacked size.
  return uniqBy(worksheets, ({path}) => path);
}

async function openWorkbook(bytes: Buffer) {
  const archive = await openArchive(bytes);
  const path = findPath(await readRelationships(archive, ''), 'officeDocument');
  if (!path) throw new Refusal('unreadable_file');

  const relationships = await readRelationships(archive, path);
  const properties = await findElement(archive, path, 'workbookPr');
  const workbook: Workbook = {
    archive,
    sharedStrings: await readSharedStrings(
      archive,
      findPath(relationships, 'sharedStrings'),
    ),
    numberFormats: await readNumberFormats(
      archive,
      findPath(relationships, 'styles'),
    ),
    uses1904Dates: parseBoolean(properties?.attributes.date1904),
  };
  return {
    workbook,
    worksheets: await listVisibleWorksheets(archive, path, relationships),
  };
}

/** The header and width of each worksheet that is not empty, from its top rows. */
async function surveyWorksheets(workbook: Workbook, worksheets: Worksheet[]) {
  const candidates = [];
  for (const worksheet of worksheets) {
    const rows = await readTopRows(readWorksheetRows(workbook, worksheet.path));
    if (rows.length === 0) continue;
    candidates.push({
      ...worksheet,
      headerCells: findHeader(rows, row => row.cells)?.cells ?? [],
      columnCount: Math.max(...rows.map(row => row.cells.length)),
    });
  }
  return candidates;
}

/** A surplus cell is a remark beside the table. Unlike in a text file, it has shifted no value. */
async function* readFixedWidthRows(
  workbook: Workbook,
  path: string,
  columnCount: number,
) {
  const indexes = range(columnCount);
  for await (const {rowNumber, cells} of readWorksheetRows(workbook, path))
    yield {rowNumber, cells: indexes.map(index => cells[index] ?? '')};
}

/** Reads the sheet whose header matches the most fields, or else the first that is not empty. */
export async function readWorkbook(bytes: Buffer): Promise<Sheet> {
  const {workbook, worksheets} = await openWorkbook(bytes);
  if (worksheets.length === 0) throw new Refusal('unreadable_file');

  const candidates = await surveyWorksheets(workbook, worksheets);
  const selected =
    findHeader(candidates, ({headerCells}) => headerCells) ?? candidates[0];
  if (!selected) throw new Refusal('unreadable_file', 'The workbook is empty.');

  const {name, path, columnCount} = selected;
  return {
    readRows: () => cleanRows(readFixedWidthRows(workbook, path, columnCount)),
    note:
      candidates.length > 1
        ? `Only the sheet “${name}” was read. Save any other sheet of customers as a file of its own.`
        : undefined,
  };
}
