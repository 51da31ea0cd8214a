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

export interface CrashReporter {
  /** Takes an error that `toAnonymousError` has stripped of users' data. */
  record(error: Error): void;
}

export interface Connectivity {
  /** Calls back with the current state, then on every change. */
  subscribe(listener: (online: boolean) => void): () => void;
}

export type ShareOutcome = 'shared' | 'cancelled';

interface SharedFile {
  /** With its extension. */
  name: string;
  mimeType: string;
  base64: string;
}

/** The share sheet. A failure rejects. */
export interface SharingService {
  shareText(message: string): Promise<ShareOutcome>;
  shareFile(file: SharedFile): Promise<ShareOutcome>;
}

export interface PickedFile {
  name: string;
  /** Known before reading, where the system gives it. */
  sizeBytes: number | null;
  read(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Null when the user cancels. A failure rejects. */
  pick(): Promise<PickedFile | null>;
}

interface StoreReceipt {
  platform: 'ios' | 'android';
  receipt: string;
}

export type PurchaseResult =
  | ({ status: 'purchased' } & StoreReceipt)
  | { status: 'cancelled' | 'failed' | 'expired' | 'nothingToRestore' };

/**
 * An app store's billing. `accountId` ties a purchase to the signed-in account
 * (Apple's app account token, Google's obfuscated account id). Only the
 * server's check of the receipt grants sync.
 */
export interface BillingService {
  /** The yearly price as the store words it, such as "$19.99". */
  getPrice(): Promise<string>;
  getStatus(
    accountId: string,
  ): Promise<{ active: boolean; expiresAt: number | null }>;
  purchase(accountId: string): Promise<PurchaseResult>;
  restore(accountId: string): Promise<PurchaseResult>;
}

/** Everything outside the app, handed in by an entry point. */
export interface Services {
  /** The sync server's address. */
  apiUrl: string;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  /** Null in a build that has no store adapter. */
  billing: BillingService | null;
  sharing: SharingService;
  filePicker: FilePicker;
  crashReporter: CrashReporter;
  connectivity: Connectivity;
  clock: Clock;
}
