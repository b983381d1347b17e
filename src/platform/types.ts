import type { ComponentType } from 'react';
import type { ErrorSource } from '../types/errorReports';
import type { LocalFile, PickedFile } from '../types/files';
import type { PushMessage } from '../types/notifications';
import type { Unsubscribe } from '../types/subscriptions';
import type { MapPlatform } from './mapTypes';

export interface TokenStorage {
  getToken(): Promise<string | null>;
  setToken(accessToken: string): Promise<void>;
  clearToken(): Promise<void>;
  /** The tokens of ended sessions that the server has not revoked yet. */
  getSignedOutTokens(): Promise<string[]>;
  setSignedOutTokens(accessTokens: string[]): Promise<void>;
}

export interface NetworkMonitor {
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Links {
  /** The start of every URL that opens this app. It ends with a slash. */
  prefix: string;
  /** Opens `url` in the app that handles its scheme. Rejects when the phone has none. */
  openUrl(url: string): Promise<void>;
  /** Returns the URL that launched the app on the first call, and null afterwards. */
  consumeInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

/** `totalBytes` is null when the response has no Content-Length. */
export type DownloadProgress = { receivedBytes: number; totalBytes: number | null };

export type DownloadRequest = Omit<LocalFile, 'uri'> & {
  url: string;
  headers: Record<string, string>;
  /** Makes the result a persisted copy, as from `persistFile`, instead of an evictable file. */
  isPersisted: boolean;
  signal: AbortSignal;
  onProgress: (progress: DownloadProgress) => void;
};

/** `file` is null unless `status` is 200. */
export type DownloadResult = { status: number; file: LocalFile | null; etag: string | null };

export interface FileStore {
  /**
   * Saves the response to private storage. Rejects, and keeps nothing, when the server is
   * unreachable, the body is incomplete or `signal` aborts. A full disk is a `StorageFullError`.
   */
  downloadFile(request: DownloadRequest): Promise<DownloadResult>;
  /** Stores content that the app generated, as an evictable download. */
  writeFile(file: Omit<LocalFile, 'uri'>, base64Content: string): Promise<LocalFile>;
  /** Opens the share sheet. Dismissing it is not an error. */
  shareFile(file: LocalFile): Promise<void>;
  /** Deletes every download, persisted or not. */
  deleteDownloads(): Promise<void>;
  /**
   * Copies `file` to private storage that the system never evicts. The copy's `uri` is opaque, and
   * stays valid after a restart or an app update. Every call makes a new copy.
   */
  persistFile(file: LocalFile): Promise<LocalFile>;
  /** Does nothing when `file` is missing or is not a persisted copy. */
  deletePersistedFile(file: LocalFile): Promise<void>;
  /** Returns a URI that `Image` can load. Rejects when a persisted copy is missing. */
  resolveUri(file: LocalFile): Promise<string>;
  /** Builds a multipart body that has `file` in the field "file". */
  createFormData(file: LocalFile): Promise<FormData>;
}

export type DocumentKind = 'pdf' | 'spreadsheet' | 'bankStatement';

export interface DocumentPicker {
  /** Returns a copy that stays readable without its provider, or null when the user cancels. */
  pickDocument(kind: DocumentKind): Promise<PickedFile | null>;
}

export type PhotoSource = 'camera' | 'library';

export type PhotoPickRequest = { source: PhotoSource; maxCount: number };

export type PhotoPickFailure = 'denied' | 'noCamera' | 'unknown';

/** `files` is empty when the user cancels. Older Android pickers can exceed `maxCount`. */
export type PhotoPickResult = { files: LocalFile[] } | { failure: PhotoPickFailure };

export interface PhotoPicker {
  pickPhotos(request: PhotoPickRequest): Promise<PhotoPickResult>;
}

/** `maxSideLength` is in pixels, and `quality` is from 0 to 100. */
export type ResizeOptions = { maxSideLength: number; quality: number };

export interface ImageResizer {
  /** Returns an upright temporary copy without metadata. Rejects when `file` cannot be decoded. */
  resizeToJpeg(file: LocalFile, options: ResizeOptions): Promise<PickedFile>;
}

export interface Clipboard {
  copyText(text: string): void;
}

export interface TextSharing {
  /** Opens the share sheet. Dismissing it is not an error. */
  shareText(text: string): Promise<void>;
}

export type PushListener = (message: PushMessage) => void;

export interface PushService {
  /** Receives the signed-in user's messages until the returned function is called. */
  register(): Unsubscribe;
  onMessage(listener: PushListener): Unsubscribe;
}

/** A notification's id, and the link path of the screen that it opens. */
export type NotificationLink = { id: string; path: string };

export type LocalNotification = NotificationLink & { title: string; body: string };

export interface LocalNotifications {
  hasPermission(): Promise<boolean>;
  /** Resolves when the user has answered the system prompt. */
  requestPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;
  showNotification(notification: LocalNotification): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Reports each press of a notification, including the one that launched the app. */
  subscribe(listener: (link: NotificationLink) => void): Unsubscribe;
}

export type ScheduledReminder = { id: string; title: string; body: string; triggerTimeMs: number };

/** Notifications that appear while the app is closed. They need the permission of LocalNotifications. */
export interface ReminderScheduler {
  /** Replaces the reminder that has the same id. One whose time has passed is shown at once. */
  scheduleReminder(reminder: ScheduledReminder): Promise<void>;
  /** Removes the reminder, whether it is pending or shown. */
  cancelReminder(id: string): Promise<void>;
  /** Reports the id of each pressed reminder, including the one that launched the app. */
  subscribe(listener: (id: string) => void): Unsubscribe;
}

export interface ErrorReporter {
  /** Resolves once the report would survive a crash. It never rejects. */
  reportError(error: unknown, source: ErrorSource): Promise<void>;
  /** Delivers reports, those of earlier launches too, until the returned function is called. */
  startDelivery(): Unsubscribe;
}

export interface SplashScreen {
  hide(): Promise<void>;
}

export type PdfViewProps = {
  file: LocalFile;
  /** Called when `file` is displayed, and again after each new layout of its pages. */
  onLoad?: () => void;
  /** Called when `file` is damaged or needs a password. */
  onError: () => void;
  /** `url` is the PDF author's text, with any scheme. The view itself follows links to its pages. */
  onLinkPress: (url: string) => void;
};

export type SkeletonProps = { blockHeights: number[] };

/** The device capabilities that an entry point supplies to the app. */
export type Platform = MapPlatform & {
  appLifecycle: AppLifecycle;
  clipboard: Clipboard;
  /** Names this phone among the user's signed-in phones. */
  deviceName: string;
  documentPicker: DocumentPicker;
  errorReporter: ErrorReporter;
  fileStore: FileStore;
  imageResizer: ImageResizer;
  links: Links;
  localNotifications: LocalNotifications;
  networkMonitor: NetworkMonitor;
  photoPicker: PhotoPicker;
  pushService: PushService;
  reminderScheduler: ReminderScheduler;
  splashScreen: SplashScreen;
  textSharing: TextSharing;
  tokenStorage: TokenStorage;
  PdfView: ComponentType<PdfViewProps>;
  Skeleton: ComponentType<SkeletonProps>;
};
