/** One store of values. Each write is atomic by itself, and throws if it could not be made. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  getBytes(key: string): Uint8Array | undefined;
  set(key: string, value: string | Uint8Array): void;
  remove(key: string): void;
  keys(): string[];
}

export interface KeyValueStorage {
  /** Opens or creates the named store. An `encryptionKey` has 32 ASCII characters. */
  open(name: string, encryptionKey?: string): KeyValueStore;
  exists(name: string): boolean;
  destroy(name: string): void;
}

/** The keychain. */
export interface SecureStorage {
  /** Null means that there is no such secret. It rejects when the keychain cannot be read. */
  get(name: string): Promise<string | null>;
  set(name: string, secret: string): Promise<void>;
  remove(name: string): Promise<void>;
}
