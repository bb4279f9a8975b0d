import { useEffect, useState } from 'react';
import { useOnReturn } from '@/hooks/useOnReturn';
import { usePlatform } from '@/platform/environment';
import type { CameraAccess } from '@/platform/types';

export interface Camera {
  access: CameraAccess | 'asking';
  /** Why there will be no picture. */
  problem: 'denied' | 'unavailable' | null;
  hasTorch: boolean;
  isTorchOn: boolean;
  toggleTorch(): void;
  onReady(camera: { hasTorch: boolean }): void;
  onUnavailable(): void;
}

/** Asks for the camera, and holds what `CameraPane` and `TorchButton` share. */
export function useCamera(): Camera {
  const { cameraPermission } = usePlatform();
  const [access, setAccess] = useState<Camera['access']>('asking');
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  useEffect(() => {
    cameraPermission.request().then(setAccess);
  }, [cameraPermission]);
  // The person may be coming back from the system settings.
  useOnReturn(() => {
    if (access === 'denied') {
      cameraPermission.check().then(setAccess);
    }
  });

  return {
    access,
    problem: access === 'denied' || access === 'unavailable' ? access : null,
    hasTorch,
    isTorchOn,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    onReady: camera => setHasTorch(camera.hasTorch),
    onUnavailable: () => setAccess('unavailable'),
  };
}
