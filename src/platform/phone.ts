import { Platform as System } from 'react-native';
import { AndroidDatePicker } from './adapters/AndroidDatePicker';
import { biometrics } from './adapters/biometrics';
import { cameraPermission } from './adapters/cameraPermission';
import { connectivity } from './adapters/connectivity';
import { files } from './adapters/files';
import { haptics } from './adapters/haptics';
import { IosDatePicker } from './adapters/IosDatePicker';
import { printer } from './adapters/printer';
import { ScannerView } from './adapters/ScannerView';
import { secureStore } from './adapters/secureStore';
import { storage } from './adapters/storage';
import type { Platform } from './types';

/** The real phone. Only App.tsx imports it: screens call `usePlatform`. */
export const phone: Platform = {
  ScannerView,
  DatePicker: System.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
  cameraPermission,
  secureStore,
  storage,
  biometrics,
  connectivity,
  haptics,
  printer,
  files,
  locale: new Intl.DateTimeFormat().resolvedOptions().locale,
};
