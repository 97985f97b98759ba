import type { PlatformComponents } from '@/ui/UiProvider/platformComponents';

export type { DatePickerProps } from '@/ui/UiProvider/platformComponents';

export type Unsubscribe = () => void;

export interface TokenStorage {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export type PushPermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PushMessage {
  /** A message replaces a displayed message that has the same `id`. */
  id: string;
  title: string;
  body: string;
  /** The `etal://` deep link that a tap opens. */
  url: string;
}

export interface PushGateway {
  getPermissionStatus(): Promise<PushPermissionStatus>;
  /** Requests the notification permission and resolves with the resulting status. */
  register(): Promise<PushPermissionStatus>;
  /** Displays `message` as a system notification. */
  display(message: PushMessage): Promise<void>;
  /** Removes all of the app's displayed notifications. */
  dismissAll(): Promise<void>;
  /** Calls `listener` for each notification delivered while the app runs. */
  onReceive(listener: (message: PushMessage) => void): Unsubscribe;
  /** Calls `listener` for each tapped notification, including the one that launched the app. */
  onTap(listener: (message: PushMessage) => void): Unsubscribe;
}

export interface CrashReporter {
  captureException(error: unknown): void;
}

export interface FileContent {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface PickedFile {
  name: string;
  mimeType: string;
  /** In bytes. Check it against the upload limit before `readBytes` loads the file into memory. */
  size: number;
  readBytes(): Promise<Uint8Array<ArrayBuffer>>;
}

/** Each method resolves with null when the user cancels. */
export interface FilePicker {
  pickDocument(mimeTypes?: string[]): Promise<PickedFile | null>;
  /** The image is re-encoded, which removes metadata such as its location. */
  pickImage(options?: { cropsToSquare?: boolean }): Promise<PickedFile | null>;
}

/** Private storage that outlives a restart and that the system never purges. */
export interface FileStore {
  writeFile(id: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Resolves with null if there is no file `id`. */
  readFile(id: string): Promise<Uint8Array<ArrayBuffer> | null>;
  /** Has no effect if there is no file `id`. */
  deleteFile(id: string): Promise<void>;
  listFileIds(): Promise<string[]>;
}

/** A file that is written in chunks, because it can be too large to hold in memory. */
export interface SharedFile {
  append(chunk: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Opens the system share sheet. */
  share(): Promise<void>;
}

export interface Sharing {
  shareLink(link: { url: string; title: string }): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Opens the system share sheet, from which the file can also be saved. */
  shareFile(file: FileContent): Promise<void>;
  /** Shows the file in the system's viewer, or shares it if there is none for its type. */
  openFile(file: FileContent): Promise<void>;
  /** Creates an empty file. */
  createSharedFile(file: Omit<FileContent, 'bytes'>): Promise<SharedFile>;
  /** Deletes the copy that `shareFile`, `openFile` or `createSharedFile` leaves on the device. */
  deleteSharedFile(): Promise<void>;
}

/** The platform dependencies that an entry point passes to `<App>`. */
export interface Services extends PlatformComponents {
  /** Origin of the API, without a trailing slash. */
  apiUrl: string;
  deviceName: string | undefined;
  fetch(request: Request): Promise<Response>;
  /** Returns a WebSocket class whose handshake is authenticated with `token`. */
  createWebSocketClass(token: string): new (url: string) => WebSocket;
  /** Sets the theme of what the system draws for the app, such as pickers and the share sheet. */
  setNativeColorScheme(colorScheme: 'light' | 'dark' | 'auto'): void;
  tokenStorage: TokenStorage;
  /** Holds the tokens that were signed out on the device until the server has revoked them. */
  signedOutTokenStorage: TokenStorage;
  pushGateway: PushGateway;
  crashReporter: CrashReporter;
  filePicker: FilePicker;
  fileStore: FileStore;
  sharing: Sharing;
  /** Deletes the copies that picking and displaying files leave on the device. */
  deleteCachedFiles(): Promise<void>;
}
