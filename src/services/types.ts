import type { ComponentType } from 'react';
import type { Database } from '../database/database';
import type { Appearance } from '../domain/settings';

export interface Clock {
  getCurrentTimeMs(): number;
  /** The device's current IANA time zone id. */
  getTimeZone(): string;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface TimerNotification {
  eventId: string;
  title: string;
  body: string;
  stopLabel: string;
  channelName: string;
}

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Replaces the notification that is showing, if any. */
  showNotification(notification: TimerNotification): Promise<void>;
  dismissNotification(): Promise<void>;
  /** Also reports a Stop action that launched the app. Returns the unsubscribe function. */
  subscribeToStop(listener: (eventId: string) => void): () => void;
}

export interface Haptics {
  playStartFeedback(): Promise<void>;
  playStopFeedback(): Promise<void>;
}

interface TextFile {
  /** Never contains text that the user typed. */
  name: string;
  mimeType: 'text/plain' | 'application/json';
  text: string;
}

export interface Sharing {
  shareTextFile(file: TextFile): Promise<void>;
  /** Prints `html` to an A4 PDF named `fileName`, and shares it. */
  sharePdf(fileName: string, html: string): Promise<void>;
  deleteSharedFiles(): Promise<void>;
}

export interface PickedFile {
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes any copy that the picker made, and never the user's own file. */
  deleteTemporaryCopy(): Promise<void>;
}

export interface Mail {
  isAvailable(): Promise<boolean>;
  /** Opens the composer with no recipient. Whether the user sent the message is unknown. */
  composeMessage(message: { subject: string; body: string }): Promise<void>;
}

interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface SystemUi {
  /** Applies `appearance` to native views, such as pickers and the keyboard. */
  setAppearance(appearance: Appearance): void;
  setBackgroundColor(color: string): Promise<void>;
  hideSplashScreen(): void;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  instant: number;
  timeZone: string;
  /** Only the fields of `pickedInstant` that `mode` selects are meaningful, read in `timeZone`. */
  onPick: (pickedInstant: number) => void;
  onDismiss: () => void;
  onError: (error: unknown) => void;
}

/** Everything that touches the device. Each entry point supplies its own implementations. */
export interface AppServices {
  database: Database;
  clock: Clock;
  notifier: Notifier;
  haptics: Haptics;
  sharing: Sharing;
  mail: Mail;
  preferenceStore: KeyValueStore;
  systemUi: SystemUi;
  /** Open while it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  copyToClipboard: (text: string) => Promise<void>;
  openDialer: (phoneNumber: string) => Promise<void>;
  /** Resolves to `null` if the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  createId: () => string;
  /** ISO 639 codes in the user's order of preference. */
  getDeviceLanguageCodes: () => string[];
  logError: (error: unknown) => void;
}
