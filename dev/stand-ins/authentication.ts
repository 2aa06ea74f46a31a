import type { AuthenticationOutcome, AuthenticationService } from '@leeward/mobile/src/services/types';

export interface InMemoryAuthentication extends AuthenticationService {
  promptCount: number;
  /** False simulates a phone without a passcode. */
  setAvailable: (isAvailable: boolean) => void;
  /** Applies to one prompt; later prompts succeed. `pending` keeps the prompt open until `resolvePrompt`. */
  setNextOutcome: (outcome: AuthenticationOutcome | 'pending') => void;
  resolvePrompt: (outcome: AuthenticationOutcome) => void;
}

export function createInMemoryAuthentication(): InMemoryAuthentication {
  let hasPasscode = true;
  let nextOutcome: AuthenticationOutcome | 'pending' = 'success';
  let resolvePendingPrompt: ((outcome: AuthenticationOutcome) => void) | null = null;

  const authentication: InMemoryAuthentication = {
    promptCount: 0,
    setAvailable: (isAvailable) => {
      hasPasscode = isAvailable;
    },
    setNextOutcome: (outcome) => {
      nextOutcome = outcome;
    },
    resolvePrompt: (outcome) => {
      if (!resolvePendingPrompt) throw new Error('No authentication prompt is pending.');
      resolvePendingPrompt(outcome);
      resolvePendingPrompt = null;
    },
    isAvailable: () => Promise.resolve(hasPasscode),
    authenticate: () => {
      if (!hasPasscode) return Promise.resolve('unavailable');
      const outcome = nextOutcome;
      nextOutcome = 'success';
      authentication.promptCount += 1;
      return new Promise((resolve) => {
        if (outcome === 'pending') resolvePendingPrompt = resolve;
        else resolve(outcome);
      });
    },
  };
  return authentication;
}
