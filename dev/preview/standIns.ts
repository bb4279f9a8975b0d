import type { Files, Platform, SavedFile } from '@/platform/types';
import { readControls } from './controls';
import { StandInCamera } from './StandInCamera';
import { StandInDatePicker } from './StandInDatePicker';

const TOKEN_KEY = 'preview-token';

async function showFile(file: SavedFile): Promise<void> {
  window.open(file.path);
}

const files: Files = {
  async download({ url, token, name, type }) {
    const reply = await fetch(url, {
      headers: { Authorization: `Bearer ${token}` },
      signal: AbortSignal.timeout(20_000),
    });
    if (!reply.ok || !reply.headers.get('content-type')?.startsWith(type)) {
      return {
        status: reply.status,
        body: await reply.json().catch(() => null),
      };
    }
    const file = new File([await reply.blob()], name, { type });
    return { file: { path: URL.createObjectURL(file), type } };
  },
  open: showFile,
  share: showFile,
  // The browser lets go of them with the page.
  removeAll: async () => {},
};

export const standIns: Platform = {
  ScannerView: StandInCamera,
  DatePicker: StandInDatePicker,
  cameraPermission: {
    request: async () => readControls().camera,
    check: async () => readControls().camera,
    openSettings: async () =>
      console.info('A phone would open its settings now.'),
  },
  secureStore: {
    readToken: async () => localStorage.getItem(TOKEN_KEY),
    writeToken: async token => localStorage.setItem(TOKEN_KEY, token),
    removeToken: async () => localStorage.removeItem(TOKEN_KEY),
  },
  storage: {
    readAll: async () => ({ ...localStorage }),
    write: async (key, value) => localStorage.setItem(key, value),
    remove: async keys => keys.forEach(key => localStorage.removeItem(key)),
  },
  biometrics: {
    isEnrolled: async () => readControls().finger !== 'notEnrolled',
    async prompt() {
      await new Promise(resolve => setTimeout(resolve, 1000));
      const { finger } = readControls();
      return finger === 'notEnrolled' ? 'failed' : finger;
    },
  },
  connectivity: {
    watch(listener) {
      const report = (): void => listener(readControls().signal === 'online');
      report();
      window.addEventListener('storage', report);
      return () => window.removeEventListener('storage', report);
    },
  },
  haptics: { play: haptic => console.info(`Haptic: ${haptic}`) },
  printer: {
    async print({ html }) {
      const page = window.open(
        URL.createObjectURL(new Blob([html], { type: 'text/html' })),
      );
      page?.addEventListener('load', () => page.print());
    },
  },
  files,
  locale: new Intl.DateTimeFormat().resolvedOptions().locale,
};
