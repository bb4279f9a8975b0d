import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, type CameraRef } from 'react-native-vision-camera';
import type { ScannerViewProps } from '../types';
import { useCodeReader } from './useCodeReader';

export function ScannerView({
  isActive,
  isTorchOn,
  onCodes,
  onReady,
  onUnavailable,
}: ScannerViewProps): ReactElement {
  const camera = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);

  const codeReader = useCodeReader(values => {
    const codes = new Set(values.flatMap(value => value || []));
    // A frame that was being decoded can arrive after the camera is told to stop.
    if (isActive && codes.size > 0) {
      onCodes([...codes]);
    }
  });

  // Not the torchMode prop: it sends a refused switch to onError, as if the
  // camera had failed, and does not light the torch again after a pause.
  useEffect(() => {
    const controller = camera.current?.controller;
    if (isRunning && controller?.device.hasTorch) {
      controller.setTorchMode(isTorchOn ? 'on' : 'off').catch(() => {});
    }
  }, [isRunning, isTorchOn]);

  function onStarted(): void {
    setIsRunning(true);
    onReady({ hasTorch: camera.current?.controller?.device.hasTorch ?? false });
  }

  return (
    <Camera
      ref={camera}
      device="back"
      isActive={isActive}
      outputs={[codeReader]}
      // Android's default surface ignores rounded corners and screen transitions.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={onStarted}
      onStopped={() => setIsRunning(false)}
      onError={onUnavailable}
      style={StyleSheet.absoluteFill}
    />
  );
}
