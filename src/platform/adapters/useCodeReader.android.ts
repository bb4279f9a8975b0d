import type { CameraOutput } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { FrameListener } from './useCodeReader';

// A constant, because a new array would rebuild the decoder on each render.
const FORMATS: TargetBarcodeFormat[] = [
  'code-128',
  'code-39',
  'itf',
  'ean-13',
  'qr-code',
  'data-matrix',
];

/** Decodes with ML Kit, whose model is inside the app, so it needs no signal. */
export function useCodeReader(onFrame: FrameListener): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned: barcodes => onFrame(barcodes.map(code => code.rawValue)),
    // One frame could not be decoded. The next one is already on its way.
    onError() {},
  });
}
