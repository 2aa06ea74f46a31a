/** For native calls whose failure leaves nothing to recover or report, such as a haptic cue. */
export function ignoreRejection(promise: Promise<unknown>): void {
  promise.catch(() => undefined);
}
