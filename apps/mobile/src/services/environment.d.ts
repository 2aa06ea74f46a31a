declare namespace NodeJS {
  interface ProcessEnv {
    /** The server's address. Metro inlines it into the bundle. */
    EXPO_PUBLIC_API_URL?: string;
  }
}
