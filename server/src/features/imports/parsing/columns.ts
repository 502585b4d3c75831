import {type ImportField, Refusal} from '@stampwell/domain';
import {compact, maxBy, sortBy, uniq} from 'es-toolkit';
import {unescapeFormula} from '../../exports/cellText';
import type {Cell} from '../reading/sheet';
import {matchHeading} from './headings';

export interface Column {
  heading: string;
  field: ImportField | null;
}

export const HEADER_SEARCH_ROW_COUNT = 50;

/** Card codes are read from all their columns, and the others from the first that has one. */
const REPEATABLE_FIELDS: ImportField[] = [
  'mobile',
  'email',
  'createdAt',
  'legacyCode',
];
const PHONE_LIKE_PATTERN = /^'?\+?[\d ().-]{7,}$/;

/** How many fields the cells name. A row with a phone number is a customer, whatever else it says. */
function countMatchedFields(cells: Cell[]): number {
  const texts = cells.map(String);
  if (
    texts.some(text => PHONE_LIKE_PATTERN.test(text) && !/^\d{4}-/.test(text))
  )
    return 0;
  return uniq(compact(texts.map(text => matchHeading(text)?.field))).length;
}

/** The first of the rows that name the most fields. */
export function findHeader<Row>(
  rows: Row[],
  getCells: (row: Row) => Cell[],
): Row | undefined {
  const candidates = rows
    .map(row => ({row, fieldCount: countMatchedFields(getCells(row))}))
    .filter(({fieldCount}) => fieldCount > 0);
  return maxBy(candidates, ({fieldCount}) => fieldCount)?.row;
}

/** The indexes of the columns that hold `field`, the most specific heading first. */
export function findColumnIndexes(
  columns: Column[],
  field: ImportField,
): number[] {
  const matches = [...columns.entries()].filter(
    ([, column]) => column.field === field,
  );
  return sortBy(matches, [
    ([, {heading}]) => matchHeading(heading)?.rank ?? 0,
  ]).map(([index]) => index);
}

export function matchColumns(headerCells: Cell[]): Column[] {
  const candidates = headerCells.map((cell, index) => {
    const heading = unescapeFormula(String(cell)) || `Column ${index + 1}`;
    return {heading, field: matchHeading(heading)?.field ?? null};
  });
  return candidates.map(({heading, field}, index) => {
    const isUsed =
      field &&
      (REPEATABLE_FIELDS.includes(field) ||
        findColumnIndexes(candidates, field)[0] === index);
    return {heading, field: isUsed ? field : null};
  });
}

/** Applies the owner's choice of a field for each column. */
export function assignFields(
  columns: Column[],
  fields: (ImportField | null)[],
): Column[] {
  if (fields.length !== columns.length) {
    throw Refusal.forField(
      'fields',
      `"fields" needs one entry for each of the ${columns.length} columns.`,
    );
  }
  return columns.map(({heading}, index) => {
    const field = fields[index] ?? null;
    const firstIndex = fields.indexOf(field);
    if (field && firstIndex !== index && !REPEATABLE_FIELDS.includes(field)) {
      throw Refusal.forField(
        `fields.${index}`,
        `“${columns[firstIndex]?.heading}” and “${heading}” are matched to the same detail. Choose one of them.`,
      );
    }
    return {heading, field};
  });
}
