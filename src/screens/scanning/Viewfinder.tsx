import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Notice } from '@/components';
import { usePlatform } from '@/platform/environment';
import { colors, spacing, type ColorName } from '@/theme';
import type { Camera } from './useCamera';

interface Props {
  camera: Camera;
  color?: ColorName;
  isBusy?: boolean;
}

/** The frame to aim with or, with no camera, what to do instead. */
export function Viewfinder({
  camera,
  color = 'accent',
  isBusy,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { cameraPermission } = usePlatform();
  if (camera.problem) {
    return (
      <Notice
        tone="accent"
        icon={CameraOff}
        title={t(`scanning.${camera.problem}Title`)}
        detail={t(`scanning.${camera.problem}Message`)}
        actions={[
          {
            label: t('scanning.openSettings'),
            onPress: cameraPermission.openSettings,
          },
        ]}
      />
    );
  }
  return (
    <View style={[styles.frame, { borderColor: colors[color] }]}>
      {isBusy && (
        <ActivityIndicator
          aria-label={t('scanning.checking')}
          size="large"
          color={colors.accent}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexShrink: 1,
    height: 180,
    justifyContent: 'center',
    marginHorizontal: spacing.inside,
    borderWidth: 3,
    borderRadius: 22,
  },
});
