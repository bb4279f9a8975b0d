import { useCallback, useEffect, useRef } from 'react';
import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObject,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type { FrameListener } from './useCodeReader';

// A constant, because a new array would rebuild the decoder on each render.
const FORMATS: ScannedObjectType[] = [
  'code-128',
  'code-39',
  'interleaved-2-of-5',
  'itf-14',
  'ean-13',
  'qr',
  'data-matrix',
];

/** Decodes with the system's own reader. react-native.config.js says why not with ML Kit. */
export function useCodeReader(onFrame: FrameListener): CameraOutput {
  const listener = useRef(onFrame);
  useEffect(() => {
    listener.current = onFrame;
  });
  // Never replaced, since the camera's thread may be calling it.
  const onObjectsScanned = useCallback(
    (objects: ScannedObject[]) =>
      listener.current(objects.filter(isScannedCode).map(code => code.value)),
    [],
  );
  return useObjectOutput({ types: FORMATS, onObjectsScanned });
}
