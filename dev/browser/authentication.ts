import type { AuthenticationService } from '@leeward/mobile/src/services/types';

/** `confirm` blocks rendering, so the screen that asks for it is given time to appear. */
const PROMPT_DELAY_MS = 100;

export const browserAuthentication: AuthenticationService = {
  isAvailable: () => Promise.resolve(true),
  authenticate: ({ promptMessage }) =>
    new Promise((resolve) => {
      setTimeout(() => resolve(window.confirm(promptMessage) ? 'success' : 'cancelled'), PROMPT_DELAY_MS);
    }),
};
