import {getCardTextColor} from '../../features/cards/cardColors';

/** The Stampwell mark, on the 24-unit canvas of the Material Design icons. */
export const STAMP_ICON_PATH =
  'M12 2.4a3.84 3.84 0 0 1 3.84 3.84c0 2.16-1.78 3.13-1.91 6.4h3.51A2.56 2.56 0 0 1 20 15.2v1.92a.64.64 0 0 1-.64.64H4.64a.64.64 0 0 1-.64-.64V15.2a2.56 2.56 0 0 1 2.56-2.56h3.51C9.94 9.37 8.16 8.4 8.16 6.24A3.84 3.84 0 0 1 12 2.4zM6.24 19.36h11.52a.96.96 0 0 1 0 1.92H6.24a.96.96 0 0 1 0-1.92z';

/** A square SVG of `size` pixels with the mark on `backgroundColor`. */
export function drawStampIcon(backgroundColor: string, size: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-5 -5 34 34">
    <rect x="-5" y="-5" width="34" height="34" fill="${backgroundColor}"/>
    <path d="${STAMP_ICON_PATH}" fill="${getCardTextColor(backgroundColor)}"/>
  </svg>`;
}
