declare namespace NodeJS {
  interface ProcessEnv {
    PATH?: string;
    CHROMIUM_PATH?: string;
    DATABASE_URL?: string;
    /** The URL of a web build that is already served. Setting it skips the export. */
    E2E_APP_URL?: string;
    /** When set, no server starts and every API request fails. */
    E2E_SKIP_SERVER?: string;
    /** These two pass state from the main process to the workers. */
    E2E_RUN_ID?: string;
    E2E_SERVER_DETAILS?: string;
  }
}
