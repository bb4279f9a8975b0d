import {
  trigger,
  type HapticFeedbackTypes,
} from 'react-native-haptic-feedback';
import type { Haptic, Haptics } from '../types';

const FEEDBACK: Record<Haptic, keyof typeof HapticFeedbackTypes> = {
  accepted: 'impactMedium',
  refused: 'notificationError',
  completed: 'notificationSuccess',
};

export const haptics: Haptics = {
  play: haptic => trigger(FEEDBACK[haptic], { enableVibrateFallback: true }),
};
