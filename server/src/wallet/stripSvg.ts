import {mdiCheckBold, mdiGiftOutline} from '@mdi/js';
import type {Brand} from '@stampwell/domain';
import {chunk, range} from 'es-toolkit';
import {getCardTextColor} from '../features/cards/cardColors';

export const STRIP_WIDTH = 375;
/** The centered area that no wallet crops. */
const GRID_WIDTH = 343;
const GRID_HEIGHT = 114;
const MAX_CELL_SIZE = 68;
const ICON_SIZE = 24;
/** On the icons' canvas, where a cell is 46 wide. */
const STAMP_RADIUS = 20;
const CELL_UNITS = 46;

function countRows(stampsForGift: number): number {
  if (stampsForGift <= 6) return 1;
  return stampsForGift <= 18 ? 2 : 3;
}

function drawIcon(path: string, color: string): string {
  return `<path d="${path}" fill="${color}" transform="translate(${-ICON_SIZE / 2} ${-ICON_SIZE / 2})"/>`;
}

/** One stamp, centered on the origin. */
function drawStamp(
  {cardColor, stampsForGift}: Brand,
  index: number,
  stampCount: number,
): string {
  const inkColor = getCardTextColor(cardColor);
  if (index < stampCount)
    return `<circle r="${STAMP_RADIUS}" fill="${inkColor}"/>${drawIcon(mdiCheckBold, cardColor)}`;

  const outline = `<circle r="${STAMP_RADIUS - 0.9}" fill="none" stroke="${inkColor}" stroke-width="1.6" stroke-dasharray="4.5 3"/>`;
  return index === stampsForGift - 1
    ? outline + drawIcon(mdiGiftOutline, inkColor)
    : `<g opacity="0.5">${outline}</g>`;
}

function drawStampGrid(brand: Brand, stampCount: number): string {
  const rowCount = countRows(brand.stampsForGift);
  const columnCount = Math.ceil(brand.stampsForGift / rowCount);
  const cellSize = Math.min(
    GRID_WIDTH / columnCount,
    GRID_HEIGHT / rowCount,
    MAX_CELL_SIZE,
  );
  const columnWidth = Math.min(GRID_WIDTH / columnCount, cellSize * 1.4);

  return chunk(range(brand.stampsForGift), columnCount)
    .flatMap((row, rowIndex) =>
      row.map((index, columnIndex) => {
        const x = (columnIndex - (row.length - 1) / 2) * columnWidth;
        const y = (rowIndex - (rowCount - 1) / 2) * cellSize;
        return `<g transform="translate(${x} ${y}) scale(${cellSize / CELL_UNITS})">${drawStamp(brand, index, stampCount)}</g>`;
      }),
    )
    .join('');
}

/** A card's stamps, `STRIP_WIDTH` by `height` points. It has no text, so it needs no fonts. */
export function drawStripSvg(
  brand: Brand,
  stampCount: number,
  height: number,
): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${STRIP_WIDTH}" height="${height}">
    <rect width="100%" height="100%" fill="${brand.cardColor}"/>
    <g transform="translate(${STRIP_WIDTH / 2} ${height / 2})">${drawStampGrid(brand, stampCount)}</g>
  </svg>`;
}
