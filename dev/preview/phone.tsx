import { createRoot } from 'react-dom/client';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import type { Config } from '@/config';
import { Root } from '@/Root';
import { version } from '../../app.json';
import './phone.css';
import { standIns } from './standIns';

const config: Config = {
  registryUrl: import.meta.env.REGISTRY_URL,
  demoUrl: 'https://installbay.example/demo',
  salesUrl: 'https://installbay.example/sales',
  trackingAppUrl: 'https://installbay.example/track',
  appVersion: version,
  requestTimeoutMilliseconds: 8000,
};

// A status bar and a home bar, as on a phone with a notch.
const insets = { top: 44, right: 0, bottom: 20, left: 0 };

createRoot(document.getElementById('phone') ?? document.body).render(
  <SafeAreaInsetsContext value={insets}>
    <Root config={config} platform={standIns} />
  </SafeAreaInsetsContext>,
);
