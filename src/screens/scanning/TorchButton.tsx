import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components';
import type { Camera } from './useCamera';

export function TorchButton({
  camera,
}: {
  camera: Camera;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!camera.hasTorch || camera.access !== 'granted') {
    return null;
  }
  return (
    <IconButton
      label={t(camera.isTorchOn ? 'scanning.torchOff' : 'scanning.torchOn')}
      icon={camera.isTorchOn ? FlashlightOff : Flashlight}
      tone="glass"
      onPress={camera.toggleTorch}
    />
  );
}
