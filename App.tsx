import { DEMO_URL, REGISTRY_URL, SALES_URL, TRACKING_APP_URL } from '@env';
import type { ReactElement } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { phone } from '@/platform/phone';
import { readConfig } from '@/platform/readConfig';
import { Root } from '@/Root';
import { version } from './app.json';

const config = readConfig(
  { REGISTRY_URL, DEMO_URL, SALES_URL, TRACKING_APP_URL },
  version,
);

export function App(): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <Root config={config} platform={phone} />
    </SafeAreaProvider>
  );
}
