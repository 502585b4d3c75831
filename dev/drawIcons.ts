// Redraws the app's icons in src/assets: npx tsx dev/drawIcons.ts
import {palette} from '@stampwell/domain';
import sharp from 'sharp';

const IMAGE_SIZE = 1024;

/** A rubber stamp and its mark, centred on a 100-unit canvas. */
function drawStamp(color: string, scale: number): string {
  return `<g fill="${color}" transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <path d="M50 20a12 12 0 0 1 12 12c0 7-6 10-6 21H44c0-11-6-14-6-21a12 12 0 0 1 12-12z"/>
    <path d="M33 52h34a8 8 0 0 1 8 8v6a2 2 0 0 1-2 2H27a2 2 0 0 1-2-2v-6a8 8 0 0 1 8-8z"/>
    <rect x="29" y="73" width="42" height="6" rx="3"/>
  </g>`;
}

const DRAWINGS = {
  icon: `<linearGradient id="background" x2="1" y2="1">
      <stop stop-color="${palette.primary}"/><stop offset="1" stop-color="${palette.accent}"/>
    </linearGradient>
    <rect width="100" height="100" fill="url(#background)"/>${drawStamp(palette.card, 1)}`,
  // Android masks everything outside the central 61% of an adaptive icon.
  'adaptive-icon': drawStamp(palette.card, 0.66),
  'splash-icon': `<rect width="100" height="100" rx="28" fill="${palette.card}"/>${drawStamp(palette.primary, 0.85)}`,
};

for (const [name, drawing] of Object.entries(DRAWINGS)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE}" height="${IMAGE_SIZE}" viewBox="0 0 100 100">${drawing}</svg>`;
  void sharp(Buffer.from(svg)).png().toFile(`src/assets/${name}.png`);
}
