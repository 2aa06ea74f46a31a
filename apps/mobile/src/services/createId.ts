import { getRandomValues } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';

const UUID_BYTE_COUNT = 16;

/** Hermes has no global `crypto`, so uuid is given its random bytes. */
export function createId(): string {
  return createUuid({ random: getRandomValues(new Uint8Array(UUID_BYTE_COUNT)) });
}
