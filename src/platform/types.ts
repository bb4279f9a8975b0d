import type { ComponentType } from 'react';

export interface ScannerViewProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for each frame that shows a code, with every code in it. */
  onCodes(codes: string[]): void;
  onReady(camera: { hasTorch: boolean }): void;
  /** The phone has no camera, or it would not start. */
  onUnavailable(): void;
}

/** Opens when it is mounted. */
export interface DatePickerProps {
  title: string;
  mode: 'date' | 'datetime';
  value: Date;
  timeZone: string;
  onPick(value: Date): void;
  onCancel(): void;
}

export type CameraAccess = 'granted' | 'denied' | 'unavailable';

export interface CameraPermission {
  /** Asks the person, if the system still allows asking. */
  request(): Promise<CameraAccess>;
  /** Never asks. */
  check(): Promise<CameraAccess>;
  openSettings(): Promise<void>;
}

export interface SecureStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  removeToken(): Promise<void>;
}

export interface Storage {
  readAll(): Promise<Record<string, string | null>>;
  write(key: string, value: string): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

export type UnlockResult = 'success' | 'cancelled' | 'failed' | 'lockedOut';

export interface Biometrics {
  isEnrolled(): Promise<boolean>;
  prompt(texts: { title: string; cancel: string }): Promise<UnlockResult>;
}

export interface Connectivity {
  /** Reports the present state and each change. Returns the way to stop. */
  watch(listener: (isOnline: boolean) => void): () => void;
}

export type Haptic = 'accepted' | 'refused' | 'completed';

export interface Haptics {
  play(haptic: Haptic): void;
}

export interface Printer {
  /** Opens the system's print dialog. */
  print(page: { title: string; html: string }): Promise<void>;
}

export interface SavedFile {
  path: string;
  type: string;
}

export interface Download {
  url: string;
  token: string;
  name: string;
  type: string;
}

export type DownloadResult =
  { file: SavedFile } | { status: number; body: unknown };

export interface Files {
  /** Saves to the app's cache. Any reply but the wanted file comes back as its status and body. Rejects with no reply. */
  download(download: Download): Promise<DownloadResult>;
  open(file: SavedFile): Promise<void>;
  share(file: SavedFile): Promise<void>;
  removeAll(): Promise<void>;
}

/** Everything that the app needs from a phone. Its entry point hands this in. */
export interface Platform {
  ScannerView: ComponentType<ScannerViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  cameraPermission: CameraPermission;
  secureStore: SecureStore;
  storage: Storage;
  biometrics: Biometrics;
  connectivity: Connectivity;
  haptics: Haptics;
  printer: Printer;
  files: Files;
  /** The phone's own, used until a company is known. */
  locale: string;
}
