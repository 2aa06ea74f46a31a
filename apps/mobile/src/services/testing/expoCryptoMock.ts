import { randomFillSync } from 'node:crypto';

export function getRandomValues(bytes: Uint8Array) {
  return randomFillSync(bytes);
}
