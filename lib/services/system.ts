export interface Clock {
  /** Wall-clock time, which the user can move in either direction. */
  getEpochMs(): number;
}

export interface IdGenerator {
  createId(): string;
}

export interface LocaleService {
  uses24HourClock(): boolean;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Separate from picking, so that an oversized file is refused without being read. */
  readText(): Promise<string>;
}

export interface DocumentService {
  /** Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  shareJsonFile(fileName: string, text: string): Promise<void>;
}

export interface ClipboardService {
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

/** Text that another app shared with this one. */
export interface SharedTextService {
  /** Returns the text once; later calls return null until something else is shared. */
  consumeSharedText(): Promise<string | null>;
}

export interface AppLifecycle {
  /** Fires when the app's window regains focus, which is when the clipboard becomes readable. */
  subscribeToFocus(listener: () => void): () => void;
  /** While subscribed, the system back button calls `listener` instead of navigating. */
  interceptBackPress(listener: () => void): () => void;
}

export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
  playError(): void;
}

export interface TimePicker {
  /** Takes and resolves with "HH:mm"; resolves with null when the user cancels. */
  pickTime(initialTime: string): Promise<string | null>;
}

export interface LinkService {
  openUrl(url: string): Promise<void>;
  openBatterySettings(): Promise<void>;
  openLocationSettings(): Promise<void>;
}

/** The pack catalogue's transport: `fetch`, with `path` relative to the configured address. */
export interface PackServer {
  fetchPath(path: string, signal: AbortSignal): Promise<Response>;
}

export interface BuildInfo {
  version: string;
  /** The page that issues unlock codes; null when the build configures none. */
  unlockUrl: string | null;
}
