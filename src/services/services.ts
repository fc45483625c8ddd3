import type { ComponentType, ReactElement, Ref } from 'react';
import type { ErrorReporter } from './errorReporter';
import type { KeyValueStorage } from './storage';

export interface DeviceLocale {
  getCountry(): string;
  getTimeZone(): string;
  uses24HourClock(): boolean;
}

export interface Links {
  /** Rejects when no app handles `url`. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface Clipboard {
  copyText(text: string): void;
}

export interface Haptics {
  playSelectionFeedback(): void;
}

export interface Connectivity {
  /** Resolves to whether the server behind `uri` answers. Never rejects. */
  isOnline(uri: string): Promise<boolean>;
}

/** The device's own connection state. Reading it sends no request. */
export interface NetworkState {
  /** Calls `listener` with the current state and each change. Returns the unsubscribe function. */
  addListener(listener: (isConnected: boolean) => void): () => void;
}

export interface Reminders {
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  /** Replaces any scheduled reminder with one that repeats daily from `firstDate`. */
  scheduleReminder(firstDate: Date): Promise<void>;
  cancelReminder(): Promise<void>;
}

/** Both methods resolve when the user cancels the share sheet. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareJsonFile(uri: string, fileName: string): Promise<void>;
}

export interface ExportFiles {
  /** Replaces any earlier export, and resolves to the new file's URI. */
  writeFile(fileName: string, contents: string): Promise<string>;
  removeFiles(): Promise<void>;
}

/** A Metro asset id or a URI. */
export type AssetSource = number | { uri: string };

export interface MediaAssets {
  /** `path` is relative to src/assets, as in media.json. */
  getSource(path: string): AssetSource;
}

export interface AudioPlaybackHandle {
  seek(positionSec: number): void;
}

export interface AudioPlaybackProps {
  ref: Ref<AudioPlaybackHandle>;
  source: AssetSource;
  isPlaying: boolean;
  onLoad(): void;
  onProgress(positionSec: number): void;
  onEnd(): void;
  /** Called when headphones are unplugged or another app takes the audio focus. */
  onInterrupt(): void;
  onError(error: unknown): void;
}

export interface DateTimeFieldProps {
  mode: 'date' | 'time';
  /** The accessible name. */
  label: string;
  value: Date;
  valueText: string;
  maximumDate?: Date;
  onChange(value: Date): void;
  /** The field's appearance while its picker is closed. */
  children: ReactElement;
}

/** Everything platform-specific. An entry point passes an implementation to `<App>`. */
export interface Services {
  storage: KeyValueStorage;
  errorReporter: ErrorReporter;
  locale: DeviceLocale;
  links: Links;
  clipboard: Clipboard;
  haptics: Haptics;
  connectivity: Connectivity;
  networkState: NetworkState;
  reminders: Reminders;
  sharing: Sharing;
  exportFiles: ExportFiles;
  mediaAssets: MediaAssets;
  AudioPlayback: ComponentType<AudioPlaybackProps>;
  DateTimeField: ComponentType<DateTimeFieldProps>;
}
