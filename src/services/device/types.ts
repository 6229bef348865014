import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { DatePickerProps } from '@/components/ComponentContext';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';
export type Unsubscribe = () => void;

export interface BarcodeCameraProps {
  isTorchOn: boolean;
  /** A paused camera keeps its picture and reports no codes. */
  isPaused: boolean;
  /** Called for every frame that holds a code, so many times for one package. */
  onScan: (code: string) => void;
  style?: StyleProp<ViewStyle>;
}

export interface CameraService {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  BarcodeCamera: ComponentType<BarcodeCameraProps>;
}

export interface TokenStorage {
  getToken: () => Promise<string | null>;
  setToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

export type PushData = Record<string, unknown>;

export interface PushService {
  /** False in a build that cannot obtain a push token. */
  isAvailable: boolean;
  /** Creates or renames the Android notification channel. */
  configureChannel: (channel: { id: string; name: string }) => Promise<void>;
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  getToken: () => Promise<string>;
  /** Stops this device's pushes without a request to the Lotwise server. */
  clearToken: () => Promise<void>;
  /** Reports each tapped notification once, including the one that launched the app. */
  subscribeToTaps: (listener: (data: PushData) => void) => Unsubscribe;
}

export interface PickedFile {
  name: string;
  mimeType: string;
  byteCount: number | null;
  /** The value to pass to `FormData.append`. */
  formPart: Blob;
}

/** Each picker resolves to null when the user cancels. */
export interface FileService {
  /** Requires the camera permission. */
  takePhoto: () => Promise<PickedFile | null>;
  pickPhoto: () => Promise<PickedFile | null>;
  pickDocument: (mimeTypes: string[]) => Promise<PickedFile | null>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  content: ArrayBuffer;
}

export interface SharingService {
  shareFile: (file: SharedFile) => Promise<void>;
  /** Deletes the local copies that `shareFile` wrote. */
  deleteSharedFiles: () => void;
}

interface HapticsService {
  vibrate: (feedback: 'success' | 'warning' | 'error') => void;
}

interface SystemService {
  openSettings: () => Promise<void>;
  /** Opens a `tel:` or `mailto:` URL. Rejects if no app handles it. */
  openUrl: (url: string) => Promise<void>;
  getLanguageCode: () => string | null;
  createUuid: () => string;
  hideSplashScreen: () => void;
}

export interface ConnectivityService {
  /** Reports the current state, then every change. */
  subscribe: (listener: (isConnected: boolean) => void) => Unsubscribe;
}

export interface DeviceServices {
  camera: CameraService;
  tokenStorage: TokenStorage;
  push: PushService;
  DatePicker: ComponentType<DatePickerProps>;
  files: FileService;
  sharing: SharingService;
  haptics: HapticsService;
  system: SystemService;
  connectivity: ConnectivityService;
}
