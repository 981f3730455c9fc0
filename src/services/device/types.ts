import type { ComponentType, ReactNode } from 'react';
import type { Language } from '../api/schema';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type BiometricResult = 'success' | 'cancelled' | 'failed';

export interface BiometricPromptLabels {
  message: string;
  cancel: string;
}

/** Neither method rejects. */
export interface Biometrics {
  isAvailable(): Promise<boolean>;
  showPrompt(labels: BiometricPromptLabels): Promise<BiometricResult>;
}

export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  | { status: 'picked'; fileNames: string[] }
  | { status: 'cancelled' | 'denied' | 'failed' };

export interface PhotoPicker {
  /**
   * Saves up to `maxCount` photos to `PhotoFiles`, as JPEG of quality 75 with
   * a long edge of at most 2000 px. Does not reject.
   */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoPickResult>;
  /** Like `pickPhotos`, for a pick whose process was killed. It opens nothing. */
  recoverPick(source: PhotoSource): Promise<PhotoPickResult>;
  openPermissionSettings(): Promise<void>;
}

/** The app's private photo directory. Store file names, because its path can change. */
export interface PhotoFiles {
  /** Resolves to a URI for `Image`, or to null if the file does not exist. */
  findFileUri(fileName: string): Promise<string | null>;
  /** Does nothing if the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  /** Also deletes the picker's temporary copies. */
  deleteAllFiles(): Promise<void>;
}

export interface TransferRequest {
  url: string;
  fileName: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** `fraction` is between 0 and 1. */
  onProgress(fraction: number): void;
}

export interface TransferResponse {
  status: number;
  /** Empty for a download. */
  body: string;
}

/** Both methods resolve for every HTTP status, and reject on a transport error or abort. */
export interface FileTransfer {
  /** Posts a file of `PhotoFiles` as the multipart part `file`. */
  uploadFile(request: TransferRequest): Promise<TransferResponse>;
  /** The file appears in `PhotoFiles` only after a complete response with status 200. */
  downloadFile(request: TransferRequest): Promise<TransferResponse>;
}

export interface Connectivity {
  /** Calls `listener` with the current state, and then on every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  /** Calls `listener` with the current state, and then on every change of AppState. */
  subscribe(listener: (isActive: boolean) => void): Unsubscribe;
}

export interface AppInfo {
  version: string;
  buildNumber: string;
  /** The device's first language, such as `en`. */
  languageCode: string;
}

/** The picker is open while it is mounted. Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  label: string;
  initialDate: string;
  minimumDate: string;
  maximumDate: string;
  language: Language;
  isDark: boolean;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(date: string): void;
  onCancel(): void;
  /** Wraps a picker that has no dialog of its own in the app's sheet, with a Done button. */
  renderSheet(picker: ReactNode, onDone: () => void): ReactNode;
}

/** The viewer is open while it is mounted. */
export interface ImageViewerProps {
  uri: string;
  /** Drawn over the top of the image. It holds the close button. */
  header: ReactNode;
  onClose(): void;
}

export interface Device {
  /** The Keychain or Keystore. It survives uninstalling on iOS. */
  secureStorage: KeyValueStorage;
  storage: KeyValueStorage;
  biometrics: Biometrics;
  photoPicker: PhotoPicker;
  photoFiles: PhotoFiles;
  fileTransfer: FileTransfer;
  connectivity: Connectivity;
  appLifecycle: AppLifecycle;
  appInfo: AppInfo;
  DatePicker: ComponentType<DatePickerProps>;
  ImageViewer: ComponentType<ImageViewerProps>;
}
