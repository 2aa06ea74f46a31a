export interface TokenStorage {
  /** Resolves with null when there is no token or it cannot be decrypted. */
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}
