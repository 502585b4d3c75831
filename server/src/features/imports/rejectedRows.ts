import type {Brand} from '@stampwell/domain';
import type {Context} from '../../context';
import {unescapeFormula} from '../exports/cellText';
import {type CsvFile, EXPORT_BATCH_SIZE} from '../exports/csv';
import {buildFileName} from '../exports/fileName';
import {getImportRecord} from './queries';
import {type Cell, countUsedColumns} from './reading/sheet';
import {listRejectedRows, type RejectedRow} from './rowQueries';

/** The last column also takes any surplus cells, so that the download loses nothing. */
function getCellText(
  cells: Cell[],
  index: number,
  columnCount: number,
): string {
  const endIndex =
    index === columnCount - 1 ? countUsedColumns(cells) : index + 1;
  return unescapeFormula(cells.slice(index, endIndex).join(','));
}

/** The rows under their own headings, so that the corrected file can be uploaded as it is. */
export async function buildRejectedRowsFile(
  context: Context,
  brand: Brand,
  importId: string,
): Promise<CsvFile<RejectedRow>> {
  const {db, clock} = context;
  const {columns} = await getImportRecord(db, brand.id, importId, clock.now());
  return {
    fileName: buildFileName(context, brand, 'rejected rows'),
    columns: [
      ...columns.map(({heading}, index) => ({
        heading,
        getValue: ({cells}: RejectedRow) =>
          getCellText(cells, index, columns.length),
      })),
      {heading: 'Original row', getValue: row => row.rowNumber},
      {heading: 'Problem', getValue: row => row.problem},
    ],
    fetchBatch: lastRow =>
      listRejectedRows(
        db,
        importId,
        lastRow?.rowNumber ?? 0,
        EXPORT_BATCH_SIZE,
      ),
  };
}
