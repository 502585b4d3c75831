import type {ImportNote} from '@stampwell/domain';
import {compact} from 'es-toolkit';
import type {Database} from '../../../db/database';
import {quoteCell} from '../parsing/cells';
import {type ParsedRow, parseRow} from '../parsing/parseRow';
import {Row, type RowContext} from '../parsing/row';
import type {SheetRow} from '../reading/sheet';
import type {StoredRow} from '../rowQueries';
import {findTakenCodes, findTakenMobiles} from '../customerQueries';

const EXISTING_NOTE =
  'People who are already your customers are left as they are: their balances and details in the file are not used.';

/** Sorts a file's rows into ready, existing and rejected, one batch at a time and in order. */
export class RowClassifier {
  readonly counts = {ready: 0, existing: 0, rejected: 0};
  private readonly notesByMessage = new Map<string, ImportNote>();
  private readonly rowNumbersByMobile = new Map<string, number>();
  private readonly rowNumbersByCode = new Map<string, number>();
  private readonly db: Database;
  private readonly context: RowContext;

  constructor(db: Database, context: RowContext) {
    this.db = db;
    this.context = context;
  }

  listNotes(): ImportNote[] {
    return [...this.notesByMessage.values()];
  }

  async classifyBatch(sheetRows: SheetRow[]): Promise<StoredRow[]> {
    const items = sheetRows.map(sheetRow => {
      const row = new Row(this.context, sheetRow.cells);
      return {sheetRow, parsed: parseRow(row), notes: row.notes};
    });
    const brandId = this.context.brand.id;
    const takenMobiles = await findTakenMobiles(
      this.db,
      brandId,
      compact(items.map(({parsed}) => parsed.mobile)),
    );
    const takenCodes = await findTakenCodes(
      this.db,
      brandId,
      items.flatMap(({parsed}) => parsed.customer?.legacyCodes ?? []),
    );

    return items.map(({sheetRow, parsed, notes}) => {
      const {rowNumber} = sheetRow;
      const {mobile, customer} = parsed;
      const isExisting = mobile !== undefined && takenMobiles.has(mobile);
      const problem =
        this.claimMobile(mobile, rowNumber) ??
        (isExisting
          ? undefined
          : (parsed.problem ?? this.claimCodes(parsed, rowNumber, takenCodes)));

      if (problem) {
        this.counts.rejected += 1;
        return {...sheetRow, mobile, problem};
      }
      if (isExisting) {
        this.counts.existing += 1;
        this.addNote(EXISTING_NOTE, rowNumber);
        return {...sheetRow, mobile};
      }
      this.counts.ready += 1;
      for (const message of notes) this.addNote(message, rowNumber);
      return {...sheetRow, mobile, customer};
    });
  }

  private addNote(message: string, rowNumber: number): void {
    const note = this.notesByMessage.get(message) ?? {
      message,
      row: rowNumber,
      rowCount: 0,
    };
    note.rowCount += 1;
    this.notesByMessage.set(message, note);
  }

  /**
   * Returns the problem if an earlier row has the mobile. A rejected row claims its mobile too:
   * otherwise its repeat would be imported, and the corrected row then skipped as existing.
   */
  private claimMobile(
    mobile: string | undefined,
    rowNumber: number,
  ): string | undefined {
    if (!mobile) return undefined;
    const earlierRowNumber = this.rowNumbersByMobile.get(mobile);
    if (earlierRowNumber)
      return `The mobile ${mobile} is a duplicate: it is already in row ${earlierRowNumber}.`;
    this.rowNumbersByMobile.set(mobile, rowNumber);
    return undefined;
  }

  /** Returns the problem if one of the row's card codes would open someone else. */
  private claimCodes(
    {customer}: ParsedRow,
    rowNumber: number,
    takenCodes: Set<string>,
  ): string | undefined {
    const codes = customer?.legacyCodes ?? [];
    for (const code of codes) {
      if (takenCodes.has(code))
        return `The card code ${quoteCell(code)} already belongs to another customer.`;
      const earlierRowNumber = this.rowNumbersByCode.get(code);
      if (earlierRowNumber)
        return `The card code ${quoteCell(code)} is already in row ${earlierRowNumber}.`;
    }
    for (const code of codes) this.rowNumbersByCode.set(code, rowNumber);
    return undefined;
  }
}
