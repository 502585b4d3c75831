import type {ImportField, ImportQuestion} from '@stampwell/domain';
import {compact, uniq} from 'es-toolkit';
import type {Cell} from '../reading/sheet';
import {quoteCell} from './cells';
import {listDateReadings} from './dates';
import {listNumberReadings} from './numbers';
import {buildProblem, type FieldValue, type Row, type RowContext} from './row';

/** How far ahead a gift's two-digit expiry year may lie. */
const MAX_EXPIRY_YEARS = 50;

/** A value under each convention that can read it. */
type Readings = Record<string, string | undefined>;

/** A kind of value that files write in one of two conventions. */
export interface Notation {
  key: 'dateOrder' | 'decimalMark';
  fields: ImportField[];
  options: ImportQuestion['options'];
  invalidExplanation: string;
  ambiguousExplanation: string;
  listReadings(value: FieldValue, context: RowContext): Readings;
}

export const DATE_NOTATION: Notation = {
  key: 'dateOrder',
  fields: ['birthday', 'createdAt', 'lastVisitAt', 'giftExpiryDays'],
  options: [
    {value: 'day_first', label: 'Day first: 03/04 is 3 April'},
    {value: 'month_first', label: 'Month first: 03/04 is 4 March'},
  ],
  invalidExplanation:
    'is not a date. Format the column as dates, or write it like 2026-03-31.',
  ambiguousExplanation:
    'could have the day or the month first. Choose the order of the dates.',
  listReadings: ({field, cell}, {now}) =>
    listDateReadings(
      cell,
      now.getUTCFullYear() +
        (field === 'giftExpiryDays' ? MAX_EXPIRY_YEARS : 0),
    ),
};

export const NUMBER_NOTATION: Notation = {
  key: 'decimalMark',
  fields: ['balance', 'totalSpend', 'visits', 'giftCount'],
  options: [
    {value: 'point', label: 'With a decimal point, as in 1,234.50'},
    {value: 'comma', label: 'With a decimal comma, as in 1.234,50'},
  ],
  invalidExplanation: 'is not a number.',
  ambiguousExplanation:
    'could have thousands or decimals. Choose the decimal mark.',
  listReadings({field, cell}, {brand}) {
    const readings = listNumberReadings(cell);
    // In a currency of three decimals, "2.855" is how every amount is written.
    const isPlainAmount =
      field === 'totalSpend' &&
      brand.currencyDecimals === 3 &&
      /^[^.,]+\.\d{3}\D*$/.test(String(cell));
    return isPlainAmount ? {point: readings.point} : readings;
  },
};

/** The value's only reading, or its reading under the column's convention. It never guesses. */
export function resolveValue(
  {context}: Row,
  notation: Notation,
  value: FieldValue,
): string {
  const readings = notation.listReadings(value, context);
  const [reading, otherReading] = uniq(compact(Object.values(readings)));
  if (!reading) throw buildProblem(value, notation.invalidExplanation);
  if (!otherReading) return reading;

  const resolved = readings[context.conventions.get(value.field) ?? ''];
  if (!resolved) throw buildProblem(value, notation.ambiguousExplanation);
  return resolved;
}

/** Collects what a file's values prove about its convention: 27/12 can only be day first. */
export class ConventionSurvey {
  private readonly notation: Notation;
  private readonly provenByField = new Map<ImportField, Set<string>>();
  private readonly ambiguousCells = new Map<ImportField, Cell>();

  constructor(notation: Notation) {
    this.notation = notation;
    for (const field of notation.fields)
      this.provenByField.set(field, new Set());
  }

  addRow(row: Row): void {
    for (const value of this.notation.fields.flatMap(field =>
      row.listValues(field),
    )) {
      const readings = this.notation.listReadings(value, row.context);
      const [convention, otherConvention] = Object.keys(readings).filter(
        key => readings[key],
      );
      if (!convention) continue;

      if (!otherConvention)
        this.provenByField.get(value.field)?.add(convention);
      else if (
        readings[convention] !== readings[otherConvention] &&
        !this.ambiguousCells.has(value.field)
      )
        this.ambiguousCells.set(value.field, value.cell);
    }
  }

  /**
   * Sets each ambiguous field's convention in `context`: by its own column, else by the other
   * columns, else by the owner's answer. Returns the question in the last case.
   */
  settleConventions({
    answers,
    conventions,
  }: RowContext): ImportQuestion | undefined {
    const {key, options} = this.notation;
    const provenInFile = uniq(
      [...this.provenByField.values()].flatMap(proven => [...proven]),
    );
    let question: ImportQuestion | undefined;

    for (const [field, cell] of this.ambiguousCells) {
      const provenInColumn = [...(this.provenByField.get(field) ?? [])];
      const proven = [provenInColumn, provenInFile].find(
        list => list.length === 1,
      )?.[0];
      const convention = proven ?? answers[key];
      if (convention) conventions.set(field, convention);
      if (!proven) {
        question ??= {
          key,
          options,
          message: `How is ${quoteCell(cell)} written?`,
          answer: answers[key] ?? null,
        };
      }
    }
    return question;
  }
}
