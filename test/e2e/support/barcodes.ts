import type {Page} from '@playwright/test';
import {readFileSync} from 'node:fs';
import {prepareZXingModule, readBarcodes, writeBarcode} from 'zxing-wasm/full';

export type BarcodeFormat = 'QRCode' | 'Code128' | 'Code39' | 'EAN13';

// Without the binary, the library downloads it from a CDN.
prepareZXingModule({
  overrides: {
    wasmBinary: readFileSync(
      require.resolve('zxing-wasm/full/zxing_full.wasm'),
    ),
  },
});

/** Returns a PNG data URL. */
export async function encodeBarcode(
  text: string,
  format: BarcodeFormat,
): Promise<string> {
  const {image, error} = await writeBarcode(text, {
    format,
    scale: format === 'QRCode' ? 6 : 3,
  });
  if (!image) throw new Error(`Cannot encode "${text}" as ${format}: ${error}`);
  return `data:image/png;base64,${Buffer.from(await image.arrayBuffer()).toString('base64')}`;
}

/** Decodes the QR code on the screen, as a customer's camera would. */
export async function readQrCode(page: Page): Promise<string | undefined> {
  const [barcode] = await readBarcodes(await page.screenshot(), {
    formats: ['QRCode'],
  });
  return barcode?.text;
}
