import type {Page} from '@playwright/test';
import {type BarcodeFormat, encodeBarcode} from './barcodes';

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

/** Resolves when the app has taken `frameCount` more frames from the camera for decoding. */
export async function waitForDecodedFrames(
  page: Page,
  frameCount: number,
): Promise<void> {
  await page.evaluate(
    remainingCount =>
      new Promise<void>(resolve => {
        const {createImageBitmap} = window;
        window.createImageBitmap = source => {
          if (remainingCount-- === 0) resolve();
          return createImageBitmap(source);
        };
      }),
    frameCount,
  );
}
