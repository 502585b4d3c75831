import {range} from 'es-toolkit';
import {type BitMatrix, create as createQrCode} from 'qrcode';

const QUIET_ZONE_MODULES = 4;

/** SVG path data with one rectangle for each run of dark modules in `row`. */
function drawRow(modules: BitMatrix, row: number): string {
  const bits = range(modules.size)
    .map(column => modules.get(row, column))
    .join('');
  return [...bits.matchAll(/1+/g)]
    .map(run => `M${run.index} ${row}h${run[0].length}v1H${run.index}`)
    .join('');
}

interface QrCodeProps {
  value: string;
  label: string;
}

export function QrCode({value, label}: QrCodeProps) {
  const {modules} = createQrCode(value);
  const size = modules.size + 2 * QUIET_ZONE_MODULES;
  return (
    <svg
      className="qr-code"
      role="img"
      aria-label={label}
      viewBox={`0 0 ${size} ${size}`}
      shapeRendering="crispEdges">
      <rect width={size} height={size} fill="#fff" />
      <path
        fill="#000"
        transform={`translate(${QUIET_ZONE_MODULES} ${QUIET_ZONE_MODULES})`}
        d={range(modules.size)
          .map(row => drawRow(modules, row))
          .join('')}
      />
    </svg>
  );
}
