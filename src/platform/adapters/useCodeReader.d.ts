import type { CameraOutput } from 'react-native-vision-camera';

/** Gets the value of each code in a frame. A code that holds no text has none. */
export type FrameListener = (values: (string | undefined)[]) => void;

/** Each system has its own decoder, in the two files beside this one. */
export function useCodeReader(onFrame: FrameListener): CameraOutput;
