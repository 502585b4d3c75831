import {Asset} from 'expo-asset';

/** Points expo-camera's web decoder at the bundled WASM file instead of a CDN. */
export async function prepareBarcodeDecoder(): Promise<void> {
  // The module needs browser globals, so a phone must not evaluate it.
  const {prepareZXingModule} = await import('barcode-detector');
  const {uri} = Asset.fromModule(
    require('zxing-wasm/reader/zxing_reader.wasm'),
  );
  prepareZXingModule({overrides: {locateFile: () => uri}});
}
