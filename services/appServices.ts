import type { ComponentType } from 'react';

import type { AlertPayload } from '@/types/alerts';
import type { Coordinates, Position } from '@/types/geo';
import type { IconName } from '@/types/icons';

export type Unsubscribe = () => void;

export interface TokenStore {
  /** Rejects while the keychain is locked. A rejection does not mean signed out. */
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface LocationAccess {
  permission: 'undetermined' | 'denied' | 'foreground' | 'background';
  /** False when location services are switched off for the whole device. */
  isServiceEnabled: boolean;
}

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  requestForegroundPermission(): Promise<LocationAccess>;
  requestBackgroundPermission(): Promise<LocationAccess>;
  /** May never settle without a GPS fix, so callers apply a timeout. */
  getCurrentPosition(): Promise<Position>;
  /** High-accuracy foreground updates for route guidance. */
  watchPosition(listener: (position: Position) => void): Promise<Unsubscribe>;
}

export interface BackgroundTaskHandlers {
  onPosition(position: Position): Promise<void>;
  onPeriodicRun(): Promise<void>;
}

export interface BackgroundTasks {
  /** Call while the entry module loads: the system can start a task without mounting React. */
  defineTasks(handlers: BackgroundTaskHandlers): void;
  /** Call in the foreground, with background location permission. Idempotent. */
  startLocationUpdates(): Promise<void>;
  stopLocationUpdates(): Promise<void>;
  startPeriodicTask(): Promise<void>;
  stopPeriodicTask(): Promise<void>;
}

export type NotificationPermission = 'undetermined' | 'denied' | 'granted';

export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** In the foreground it only plays the sound, because the app draws its own alert. */
  showNotification(alert: AlertPayload): Promise<void>;
  /** Replaces any scheduled notification with the same `alert.id`. */
  scheduleNotification(alert: AlertPayload, delaySeconds: number): Promise<void>;
  /** Removes the scheduled or displayed notification with this `alertId`. */
  cancelNotification(alertId: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Also reports the tap that launched the app, once. */
  onTap(listener: (alert: AlertPayload) => void): Unsubscribe;
}

export interface PushGateway {
  /** Subscribes this phone to the pushes of the session that `token` identifies. */
  register(token: string): Promise<void>;
  unregister(): void;
  onMessage(handler: (alert: AlertPayload) => void): Unsubscribe;
}

export interface ConnectivityService {
  /**
   * Reports the current state and each change. A hint only: it never blocks a request.
   * `networkType` is `wifi`, `cellular` or similar, where the device reports it.
   */
  onChange(listener: (isConnected: boolean, networkType?: string) => void): Unsubscribe;
}

export type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlDatabase {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
}

export interface SiteMapProps {
  site: Coordinates;
  siteIcon: IconName;
  /** Draws a dashed circle around `site`, for an offer's approximate area. */
  areaRadiusMeters?: number;
  workerPosition?: Position | null;
  route?: { points: Coordinates[]; isEstimate: boolean } | null;
  /** `overview` fits all content, `follow` tracks the worker, `free` leaves the camera alone. */
  cameraMode: 'overview' | 'follow' | 'free';
  /** Height that overlays cover at each edge, in dp. */
  insets?: { top: number; bottom: number };
  /** Called when the user drags the map. Without it the map ignores gestures. */
  onPan?: () => void;
  /** Called once tiles have rendered. The map has no event for tiles that fail to load. */
  onTilesLoaded?: () => void;
  accessibilityLabel: string;
}

export interface Photo {
  uri: string;
  /** An upright JPEG of at most 1600 px on its long side, ready to append to `FormData`. */
  file: Blob;
}

export type PhotoPickResult =
  { status: 'picked'; photos: Photo[] } | { status: 'cancelled' } | { status: 'permission_denied' };

export interface PhotoPicker {
  takePhoto(): Promise<PhotoPickResult>;
  pickPhotos(maxCount: number): Promise<PhotoPickResult>;
}

/** A modal time picker, open for as long as it is mounted. */
export interface TimePickerProps {
  title: string;
  /** Minutes since midnight, 0 to 1439. */
  initialMinutes: number;
  onConfirm: (minutes: number) => void;
  onCancel: () => void;
}

export interface FileSharing {
  sharePdf(document: { fileName: string; html: string }): Promise<void>;
  shareCsv(document: { fileName: string; content: string }): Promise<void>;
}

export interface TemporaryFiles {
  /** Deletes the compressed photos at `uris`, and the picker's full-size copies. */
  deletePhotos(uris: string[]): Promise<void>;
  /** Deletes every picked photo and every shared PDF and CSV. */
  deleteAllFiles(): Promise<void>;
}

export interface SystemSettings {
  openAppSettings(): Promise<void>;
  /** Opens the device-wide location switch, or the closest page that the platform allows. */
  openLocationSettings(): Promise<void>;
}

export interface CrashReporter {
  reportError(error: unknown): void;
  recordNavigation(screenName: string): void;
}

/** Everything that needs a phone or a key. Each entry point passes its own implementation. */
export interface AppServices {
  /** The backend's origin, without a trailing slash. */
  apiUrl: string;
  tokenStore: TokenStore;
  location: LocationService;
  backgroundTasks: BackgroundTasks;
  notifications: NotificationService;
  pushGateway: PushGateway;
  connectivity: ConnectivityService;
  openDatabase(): Promise<SqlDatabase>;
  SiteMap: ComponentType<SiteMapProps>;
  TimePicker: ComponentType<TimePickerProps>;
  photoPicker: PhotoPicker;
  fileSharing: FileSharing;
  temporaryFiles: TemporaryFiles;
  systemSettings: SystemSettings;
  crashReporter: CrashReporter;
}
