import type {Brand, ImportAnswers, ImportField} from '@stampwell/domain';
import {memoize} from 'es-toolkit';
import {getLocalDay, parseLocalTime} from '../../../brandTime';
import {splitList, unescapeFormula} from '../../exports/cellText';
import type {Cell} from '../reading/sheet';
import {hasLostDigits, isPlaceholder, quoteCell} from './cells';
import {type Column, findColumnIndexes} from './columns';

/** "Na" and "Null" are names, so no text counts as a placeholder in these fields. */
const FREE_TEXT_FIELDS: ImportField[] = [
  'name',
  'firstName',
  'middleName',
  'lastName',
  'giftTitles',
];
const LIST_FIELDS: ImportField[] = [
  'giftTitles',
  'giftExpiryDays',
  'legacyCode',
];

/** What every row of one file is read with. */
export interface RowContext {
  brand: Brand;
  now: Date;
  today: string;
  columns: Column[];
  columnIndexes: Map<ImportField, number[]>;
  answers: ImportAnswers;
  /** The date order or decimal mark of each field, where it is known. */
  conventions: Map<ImportField, string>;
  /** When an hour such as "2027-01-08T19" starts in the brand's zone. Cached, because it is slow. */
  getHourStart(localHour: string): Date;
}

export function createRowContext(
  brand: Brand,
  now: Date,
  columns: Column[],
  answers: ImportAnswers,
): RowContext {
  const fields = columns.flatMap(({field}) => field ?? []);
  const columnIndexes = new Map(
    fields.map(field => [field, findColumnIndexes(columns, field)]),
  );
  return {
    brand,
    now,
    today: getLocalDay(now, brand.timeZone),
    columns,
    columnIndexes,
    answers,
    conventions: new Map(),
    getHourStart: memoize(localHour =>
      parseLocalTime(
        localHour.slice(0, 10),
        `${localHour.slice(11)}:00`,
        brand.timeZone,
      ),
    ),
  };
}

/** Why a row is rejected. Its message is shown to the owner. */
export class RowProblem extends Error {}

/** A cell that holds a value, with the column that it came from. */
export interface FieldValue {
  field: ImportField;
  heading: string;
  cell: Cell;
}

/** `explanation` continues a sentence whose subject is the value. */
export function buildProblem(
  {heading, cell}: FieldValue,
  explanation: string,
): RowProblem {
  return new RowProblem(`${heading}: ${quoteCell(cell)} ${explanation}`);
}

export function assertAllDigitsKept(value: FieldValue): void {
  if (hasLostDigits(value.cell)) {
    throw buildProblem(
      value,
      'has lost digits, because a spreadsheet shortened it to scientific notation. Format the column as text and enter it again.',
    );
  }
}

/** One row's cells by field, and the notes that reading them gives rise to. */
export class Row {
  readonly context: RowContext;
  readonly cells: Cell[];
  readonly notes = new Set<string>();

  constructor(context: RowContext, cells: Cell[]) {
    this.context = context;
    this.cells = cells;
  }

  hasColumn(field: ImportField): boolean {
    return this.context.columnIndexes.has(field);
  }

  listValues(field: ImportField): FieldValue[] {
    const {columns, columnIndexes} = this.context;
    const values = [];
    for (const index of columnIndexes.get(field) ?? []) {
      const heading = columns[index]?.heading ?? '';
      for (const cell of splitCell(field, this.cells[index] ?? ''))
        values.push({field, heading, cell});
    }
    return values;
  }

  findValue(field: ImportField): FieldValue | undefined {
    return this.listValues(field)[0];
  }
}

function splitCell(field: ImportField, cell: Cell): Cell[] {
  if (typeof cell === 'number') return [cell];
  if (cell === '' || (!FREE_TEXT_FIELDS.includes(field) && isPlaceholder(cell)))
    return [];
  const text = unescapeFormula(cell);
  return LIST_FIELDS.includes(field) ? splitList(text) : [text];
}
