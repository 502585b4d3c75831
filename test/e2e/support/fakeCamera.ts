import type {Page} from '@playwright/test';
import {readFile} from 'node:fs/promises';
import {prepareZXingModule, writeBarcode} from 'zxing-wasm/writer';

type BarcodeFormat = 'QRCode' | 'Code128' | 'Code39' | 'EAN13';

/** Makes getUserMedia stream a canvas that shows `window.cameraImage`. */
export async function installFakeCamera(page: Page): Promise<void> {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = async () => {
      const permission = await navigator.permissions.query({name: 'camera'});
      if (permission.state !== 'granted') {
        throw new DOMException('Permission denied', 'NotAllowedError');
      }

      const canvas = Object.assign(document.createElement('canvas'), {
        width: 640,
        height: 640,
      });
      const context = canvas.getContext('2d');
      const stream = canvas.captureStream();
      // The stream emits a frame only when the canvas is painted.
      const timer = setInterval(() => {
        if (!stream.active) clearInterval(timer);
        context.fillStyle = '#777';
        context.fillRect(0, 0, canvas.width, canvas.height);
        const image = window.cameraImage;
        if (image) {
          context.drawImage(
            image,
            (canvas.width - image.width) / 2,
            (canvas.height - image.height) / 2,
          );
        }
      }, 100);
      return stream;
    };
  });
}

let encoderReady: Promise<unknown> | undefined;

async function encodeBarcode(
  text: string,
  format: BarcodeFormat,
): Promise<string> {
  encoderReady ??= readFile(
    require.resolve('zxing-wasm/writer/zxing_writer.wasm'),
  ).then(wasmBinary => prepareZXingModule({overrides: {wasmBinary}}));
  await encoderReady;
  const {image, error} = await writeBarcode(text, {
    format,
    scale: format === 'QRCode' ? 6 : 3,
  });
  if (!image) throw new Error(`Cannot encode "${text}" as ${format}: ${error}`);
  return `data:image/png;base64,${Buffer.from(await image.arrayBuffer()).toString('base64')}`;
}

/** Keeps a barcode of `text` in front of the camera until `clearCamera` or the next call. */
export async function showToCamera(
  page: Page,
  text: string,
  format: BarcodeFormat = 'QRCode',
): Promise<void> {
  await page.evaluate(
    async src => {
      const image = Object.assign(new Image(), {src});
      await image.decode();
      window.cameraImage = image;
    },
    await encodeBarcode(text, format),
  );
}

export async function clearCamera(page: Page): Promise<void> {
  await page.evaluate(() => delete window.cameraImage);
}
