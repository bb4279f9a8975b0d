import {
  useEffect,
  useEffectEvent,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import type { ScannerViewProps } from '@/platform/types';
import { readControls } from './controls';

// Slow enough to see the scanner before it closes.
const FRAME_MILLISECONDS = 900;

/** Draws the labels that the control panel holds up, and reports them on each frame. */
export function StandInCamera({
  isActive,
  isTorchOn,
  onCodes,
  onReady,
}: ScannerViewProps): ReactElement {
  const [labels, setLabels] = useState(readControls().labelsInView);
  const start = useEffectEvent(() => onReady({ hasTorch: true }));
  const takeFrame = useEffectEvent(() => {
    const { labelsInView } = readControls();
    setLabels(labelsInView);
    onCodes(labelsInView);
  });
  useEffect(() => {
    if (isActive) {
      start();
      const timer = setInterval(() => takeFrame(), FRAME_MILLISECONDS);
      return () => clearInterval(timer);
    }
  }, [isActive]);

  const light = isTorchOn ? '#9aa3b2' : '#555e6b';
  return (
    <div
      style={{ ...scene, background: `radial-gradient(${light}, #14181f 75%)` }}
    >
      {labels.map(code => (
        <div key={code} style={label}>
          <div style={bars} />
          {code}
        </div>
      ))}
    </div>
  );
}

const scene: CSSProperties = {
  display: 'grid',
  placeContent: 'center',
  gap: 6,
  height: '100%',
  overflow: 'hidden',
};
const label: CSSProperties = {
  width: 230,
  padding: '10px 14px 4px',
  borderRadius: 6,
  rotate: '-2deg',
  background: '#f5f2eb',
  font: '12px PlusJakartaSans-Bold',
  textAlign: 'center',
};
const bars: CSSProperties = {
  height: 36,
  background:
    'repeating-linear-gradient(90deg, #111 0 2px, #0000 2px 4px, #111 4px 5px, #0000 5px 8px, #111 8px 12px, #0000 12px 13px)',
};
