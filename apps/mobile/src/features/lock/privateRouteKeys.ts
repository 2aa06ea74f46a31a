import { createRequiredContext } from '../../providers/createRequiredContext';

/** The keys of the routes that a `LockGate` wraps. Every other route belongs to the help flow. */
export const [PrivateRouteKeysContext, usePrivateRouteKeys] =
  createRequiredContext<Set<string>>('PrivateRouteKeysContext');
