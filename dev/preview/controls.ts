import type { CameraAccess, UnlockResult } from '@/platform/types';
import {
  FITTED_IMEI,
  SAMPLE_ICCID,
  SAMPLE_IMEI,
  SAMPLE_SERIAL,
  SPARE_IMEI,
} from '../demo/sampleUnits';
import type { FaultMode } from '../faultModes';

const STORAGE_KEY = 'preview-controls';

export const SAMPLE_LABELS: Record<string, string> = {
  [SAMPLE_IMEI]: 'A device in stock',
  [SAMPLE_ICCID]: 'A SIM in stock',
  [SPARE_IMEI]: 'Another device in stock',
  [SAMPLE_SERIAL]: 'A serial number',
  [FITTED_IMEI]: 'The device of today’s removal',
  'SN:1123570777;IMEI:356938035644112':
    'A QR code of a device not yet received',
  '4006381333931': 'A shop barcode',
};

/** The world around the phone. The panel writes it and the stand-ins read it. */
export interface Controls {
  labelsInView: string[];
  signal: 'online' | 'offline';
  fault: FaultMode;
  camera: CameraAccess;
  finger: UnlockResult | 'notEnrolled';
}

const USUAL: Controls = {
  labelsInView: [SAMPLE_IMEI, SAMPLE_ICCID],
  signal: 'online',
  fault: 'none',
  camera: 'granted',
  finger: 'notEnrolled',
};

export function readControls(): Controls {
  return { ...USUAL, ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') };
}

export function writeControls(controls: Controls): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(controls));
}
