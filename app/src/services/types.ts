import type { StorePlatform } from '@monthcast/domain';
import type { Locale } from '../utils/locale';

/** The part of AsyncStorage that the app uses. Each call is atomic. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Clock {
  /** Milliseconds since 1970, by the device. */
  now(): number;
}

export interface LocaleSettings {
  /** As they are now. The user may change them while the app runs. */
  read(): Locale;
}

export interface CrashReporter {
  /** Takes an error that `toAnonymousError` has stripped of users' data. */
  record(error: Error): void;
}

export interface Connectivity {
  /** Calls back with the current state, then on every change. */
  subscribe(listener: (online: boolean) => void): () => void;
}

/** `unknown`: the sheet closed, and the system does not say how. */
export type ShareOutcome = 'shared' | 'cancelled' | 'unknown';

/** A file that is written piece by piece. Await each call before the next. */
export interface OutgoingFile {
  append(bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Opens the share sheet. The service removes the file in its own time. */
  share(): Promise<ShareOutcome>;
  /** Removes what was written. It never rejects. */
  discard(): Promise<void>;
}

/** The share sheet. A failure rejects, with a `Refusal` if storage is full. */
export interface SharingService {
  shareText(message: string): Promise<ShareOutcome>;
  /** Starts an empty file. The name includes its extension. */
  createFile(name: string, mimeType: string): Promise<OutgoingFile>;
}

/** It can be read until the next pick. */
export interface PickedFile {
  name: string;
  /** Known before reading, where the system gives it. */
  sizeBytes: number | null;
  /**
   * Any range, any number of times. The result is shorter than `length` only
   * at the end of the file, and empty past it.
   */
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** Offers files of every type, archives included. A failure rejects. */
export interface FilePicker {
  /** Null when the user cancels. */
  pick(): Promise<PickedFile | null>;
  /** Lets the user choose several at once. Empty when they cancel. */
  pickMany(): Promise<PickedFile[]>;
}

export interface StoreReceipt {
  platform: StorePlatform;
  receipt: string;
}

/** `pending`: the store awaits a payment, or a parent's approval. */
export type PurchaseResult =
  | ({ status: 'purchased' } & StoreReceipt)
  | {
      status:
        'pending' | 'cancelled' | 'failed' | 'expired' | 'nothingToRestore';
    };

/** The optional fields are left out where the store does not say. */
export interface StoreStatus {
  /** Paid for, or in a grace period. */
  active: boolean;
  expiresAt: number | null;
  autoRenews?: boolean;
  pending?: boolean;
}

/**
 * An app store's billing. `accountId` ties a purchase to the signed-in account
 * (Apple's app account token, Google's obfuscated account id). Only the
 * server's check of the receipt grants sync.
 */
export interface BillingService {
  /** The yearly price as the store words it, such as "$19.99". */
  getPrice(): Promise<string>;
  /** Called at every sync. */
  getStatus(accountId: string): Promise<StoreStatus>;
  purchase(accountId: string): Promise<PurchaseResult>;
  /** Also called unasked, when the status has changed. */
  restore(accountId: string): Promise<PurchaseResult>;
  /** Called once the server has accepted a receipt, and maybe again later. */
  acknowledge?(receipt: string): Promise<void>;
  /** Calls back when a purchase arrives unasked. Returns the way to stop. */
  onChange?(listener: () => void): () => void;
}

export interface PaintStyle {
  bold: boolean;
  color: string;
  background: string;
}

/** The app's typeface as a file, and the system's for the scripts that it lacks. */
export interface Lettering {
  /** A font of `app/assets/fonts` in base64, by its name without `.ttf`. */
  readFont(name: string): Promise<string>;
  /** Of one line in the system's fonts, in multiples of the type's size. */
  widthOf(text: string, bold: boolean): number;
  /** That line as a JPEG in base64, laid out as `PAINTED_LINE` says. */
  paint(text: string, style: PaintStyle): string;
}

/** Web addresses. Any may be empty in a debug build. */
export interface Links {
  privacyPolicy: string;
  terms: string;
  manageSubscription: Record<StorePlatform, string>;
}

/** Everything outside the app, handed in by an entry point. */
export interface Services {
  /** The sync server's address. */
  apiUrl: string;
  links: Links;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  /** Null in a build that has no store adapter. */
  billing: BillingService | null;
  sharing: SharingService;
  filePicker: FilePicker;
  crashReporter: CrashReporter;
  connectivity: Connectivity;
  clock: Clock;
  localeSettings: LocaleSettings;
  lettering: Lettering;
}
