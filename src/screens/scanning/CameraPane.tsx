import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '@/platform/environment';
import type { Camera } from './useCamera';
import { useIsInFront } from './useIsInFront';

/** A code that has been out of view for this long counts as a new scan. */
const OUT_OF_VIEW_MILLISECONDS = 2000;

export interface Sighting {
  /** The codes that have just come into view. */
  fresh: string[];
  /** Every code in the frame. */
  inView: string[];
}

interface Props {
  camera: Camera;
  /** While true, new codes wait: they are reported afterwards, if still in view. */
  isBusy?: boolean;
  onSighting(sighting: Sighting): void;
}

/** Fills its parent with the camera, and reports a code held in view only once. */
export function CameraPane({
  camera,
  isBusy,
  onSighting,
}: Props): ReactElement | null {
  const { ScannerView } = usePlatform();
  const isInFront = useIsInFront();
  const lastSeen = useRef(new Map<string, number>());

  function onCodes(inView: string[]): void {
    const now = Date.now();
    const fresh = inView.filter(
      code =>
        now - (lastSeen.current.get(code) ?? 0) > OUT_OF_VIEW_MILLISECONDS,
    );
    const counted = isBusy
      ? inView.filter(code => !fresh.includes(code))
      : inView;
    counted.forEach(code => lastSeen.current.set(code, now));
    if (fresh.length > 0 && !isBusy) {
      onSighting({ fresh, inView });
    }
  }

  if (camera.access !== 'granted') {
    return null;
  }
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <ScannerView
        isActive={isInFront}
        isTorchOn={camera.isTorchOn}
        onCodes={onCodes}
        onReady={camera.onReady}
        onUnavailable={camera.onUnavailable}
      />
    </View>
  );
}
