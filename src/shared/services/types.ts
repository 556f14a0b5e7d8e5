export type Unsubscribe = () => void;

/** Origins of the Azure DevOps hosts, without a trailing slash. */
export interface ServiceUrls {
  devOps: string;
  identity: string;
  globalIdentity: string;
  release: string;
}

export interface SecureStorage {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, secret: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItems(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface OAuthTokens {
  accessToken: string;
  /** Expiry of `accessToken`, in epoch milliseconds. */
  expiresAt: number;
  /** Null when the provider issued no new refresh token. */
  refreshToken: string | null;
}

export interface OAuthClient {
  /** False when the build has no Entra client id. */
  isConfigured: boolean;
  /** Runs the PKCE flow in the system browser. Resolves null when the user cancels. */
  authorize(options: { tenantId?: string; loginHint?: string }): Promise<OAuthTokens | null>;
  /** Resolves null when the provider refuses `refreshToken`. Rejects on a transport failure. */
  refreshTokens(options: { refreshToken: string; tenantId?: string }): Promise<OAuthTokens | null>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  /** Calls `listener` when the app enters or leaves the foreground. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export type AttachmentSource = 'camera' | 'library' | 'files';

/** A temporary local copy. The caller deletes it with `FileSystem.deleteFile`. */
export interface PickedFile {
  uri: string;
  name: string;
}

export interface AttachmentPicker {
  /** Resolves null when the user cancels. */
  pickFile(source: AttachmentSource): Promise<PickedFile | null>;
}

export type PermissionStatus = 'granted' | 'denied' | 'blocked' | 'unavailable';

export interface Permissions {
  requestAccess(source: 'camera' | 'library'): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  path: string;
  signal: AbortSignal;
  onProgress: () => void;
}

/** Every `path` is relative to the app's cache directory. */
export interface FileSystem {
  getFileSize(uri: string): Promise<number>;
  /** Returns a request body that makes the HTTP stack send the raw bytes of the file at `uri`. */
  createUploadBody(uri: string): Promise<unknown>;
  deleteFile(uri: string): Promise<void>;
  /** Leaves a file at `path` only when `status` is 200. Rejects on a transport failure. */
  downloadFile(request: DownloadRequest): Promise<{ status: number; uri: string }>;
  findFile(path: string): Promise<{ uri: string; modifiedAt: number } | null>;
  /** The total bytes below `path`, or 0 when it does not exist. */
  getDirectorySize(path: string): Promise<number>;
  /** Resolves also when `path` does not exist. */
  deleteDirectory(path: string): Promise<void>;
}

export interface FileViewer {
  /** Resolves false when no installed app handles the file's type. */
  openFile(file: { uri: string; name: string }): Promise<boolean>;
}

export interface Clipboard {
  copyText(text: string): void;
}

export interface ShareSheet {
  shareText(text: string): Promise<void>;
}

export interface UrlHandler {
  /** Opens `url` outside the app. */
  openUrl(url: string): Promise<void>;
  /** Returns the link that launched the app, if any. */
  getLaunchUrl(): Promise<string | null>;
  /** Calls `listener` with each link that arrives while the app runs. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface SystemAppearance {
  /** Sets the scheme of the native views, such as the header, pickers and the share sheet. */
  setColorScheme(scheme: 'system' | 'light' | 'dark'): void;
}

/** Everything that touches the device or names a host. An entry point passes it to `App`. */
export interface Services {
  serviceUrls: ServiceUrls;
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  oauthClient: OAuthClient;
  networkMonitor: NetworkMonitor;
  appLifecycle: AppLifecycle;
  attachmentPicker: AttachmentPicker;
  permissions: Permissions;
  fileSystem: FileSystem;
  fileViewer: FileViewer;
  clipboard: Clipboard;
  shareSheet: ShareSheet;
  urlHandler: UrlHandler;
  systemAppearance: SystemAppearance;
  appVersion: string;
  /** A BCP 47 tag, such as `en-US`. */
  systemLocale: string;
}
