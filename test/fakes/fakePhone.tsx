import { act, screen, waitFor } from '@testing-library/react-native';
import { useEffect, useEffectEvent } from 'react';
import { AppState, BackHandler, Modal } from 'react-native';
import type {
  CameraAccess,
  DatePickerProps,
  Platform,
  ScannerViewProps,
  UnlockResult,
} from '@/platform/types';
import { fakeFiles } from './fakeFiles';

export type FakePhone = ReturnType<typeof fakePhone>;

/** A phone that a test can look into and act upon. It keeps its storage when the app restarts. */
export function fakePhone() {
  const signalListeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  let datePicker: DatePickerProps;
  const files = fakeFiles();

  const phone = {
    stored: new Map<string, string>(),
    /** In characters. A write that would pass it fails. */
    storageSize: Infinity,
    token: null as string | null,
    cameraAccess: 'granted' as CameraAccess,
    camera: null as ScannerViewProps | null,
    settingsOpened: 0,
    isDatePickerOpen: false,
    hasLeftApp: false,
    hasFingerprint: false,
    /** Answers the fingerprint prompt that is open. */
    answerPrompt: null as ((result: UnlockResult) => void) | null,
    haptics: [] as string[],
    printed: [] as { title: string; html: string }[],
    files,

    /** Shows one frame to the camera, once it is running. */
    async show(...codes: string[]) {
      await waitFor(() => expect(phone.camera?.isActive).toBe(true));
      await act(async () => phone.camera.onCodes(codes));
    },
    async touchSensor(result: UnlockResult) {
      await waitFor(() => expect(phone.answerPrompt).not.toBeNull());
      await act(async () => phone.answerPrompt(result));
    },
    pickDate: (moment: string) =>
      act(async () => datePicker.onPick(new Date(moment))),
    async setOnline(value: boolean) {
      isOnline = value;
      await act(async () =>
        signalListeners.forEach(listener => listener(value)),
      );
    },
    setAppState: (state: string) =>
      act(async () => appStateListeners.forEach(listener => listener(state))),
    /** Sends the app to the background, and opens it again this much later. */
    async putAway(seconds: number, meanwhile?: () => Promise<void>) {
      const leftAt = Date.now() - seconds * 1000;
      const clock = jest.spyOn(Date, 'now').mockReturnValue(leftAt);
      const leaving = phone.setAppState('background');
      clock.mockRestore();
      await leaving;
      await meanwhile?.();
      await phone.setAppState('active');
    },
    /** Android's Back. An open sheet is its own window, and takes the key first. */
    pressBack: () =>
      act(async () => {
        const sheet = screen.UNSAFE_queryAllByType(Modal).at(-1);
        if (sheet) {
          sheet.props.onRequestClose();
        } else if (![...backListeners].reverse().some(listener => listener())) {
          BackHandler.exitApp();
        }
      }),
    storageUsed: () => [...phone.stored.values()].join('').length,
  };

  const backListeners = new Set<() => boolean>();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_event, listener) => {
      backListeners.add(listener);
      return { remove: () => backListeners.delete(listener) };
    });
  jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {
    phone.hasLeftApp = true;
  });

  const appStateListeners = new Set<(state: string) => void>();
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((event, listener) => {
      if (event === 'change') {
        appStateListeners.add(listener);
      }
      return { remove: () => appStateListeners.delete(listener) };
    });

  function ScannerView(props: ScannerViewProps) {
    const start = useEffectEvent(() => props.onReady({ hasTorch: true }));
    useEffect(() => start(), []);
    useEffect(() => {
      phone.camera = props;
      return () => {
        phone.camera = null;
      };
    });
    return null;
  }

  function DatePicker(props: DatePickerProps) {
    datePicker = props;
    useEffect(() => {
      phone.isDatePickerOpen = true;
      return () => {
        phone.isDatePickerOpen = false;
      };
    }, []);
    return null;
  }

  const platform: Platform = {
    ScannerView,
    DatePicker,
    cameraPermission: {
      request: async () => phone.cameraAccess,
      check: async () => phone.cameraAccess,
      async openSettings() {
        phone.settingsOpened += 1;
      },
    },
    secureStore: {
      readToken: async () => phone.token,
      async writeToken(token) {
        phone.token = token;
      },
      async removeToken() {
        phone.token = null;
      },
    },
    storage: {
      readAll: async () => Object.fromEntries(phone.stored),
      async write(key, value) {
        const growth = value.length - (phone.stored.get(key)?.length ?? 0);
        if (phone.storageUsed() + growth > phone.storageSize) {
          throw new Error('database or disk is full');
        }
        phone.stored.set(key, value);
      },
      remove: async keys => keys.forEach(key => phone.stored.delete(key)),
    },
    biometrics: {
      isEnrolled: async () => phone.hasFingerprint,
      async prompt() {
        const result = await new Promise<UnlockResult>(resolve => {
          phone.answerPrompt = resolve;
        });
        phone.answerPrompt = null;
        return result;
      },
    },
    connectivity: {
      watch(listener) {
        signalListeners.add(listener);
        listener(isOnline);
        return () => signalListeners.delete(listener);
      },
    },
    haptics: { play: haptic => phone.haptics.push(haptic) },
    printer: {
      async print(page) {
        phone.printed.push(page);
      },
    },
    files: files.adapter,
    locale: 'en-GB',
  };

  return Object.assign(phone, { platform });
}
