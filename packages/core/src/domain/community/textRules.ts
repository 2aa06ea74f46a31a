import { normalizeLabel } from '../text';

export const SIGN_IN_CODE_LENGTH = 6;

function normalizeBody(text: string): string {
  return text.normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

/** The server's rules. Lengths count the code points of the normalised text. */
export const COMMUNITY_TEXT_RULES = {
  displayName: { min: 2, max: 24, normalize: (text: string) => normalizeLabel(text.normalize('NFKC')) },
  password: { min: 8, max: 128, normalize: (text: string) => text },
  title: { min: 3, max: 120, normalize: normalizeLabel },
  thread: { min: 1, max: 5000, normalize: normalizeBody },
  reply: { min: 1, max: 5000, normalize: normalizeBody },
  message: { min: 1, max: 1000, normalize: normalizeBody },
};

export type CommunityTextKind = keyof typeof COMMUNITY_TEXT_RULES;

interface LengthViolation {
  code: 'min_length' | 'max_length';
  limit: number;
  length: number;
}

export function findLengthViolation(kind: CommunityTextKind, text: string): LengthViolation | null {
  const { min, max, normalize } = COMMUNITY_TEXT_RULES[kind];
  const { length } = Array.from(normalize(text));
  if (length < min) return { code: 'min_length', limit: min, length };
  return length > max ? { code: 'max_length', limit: max, length } : null;
}

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

/** Catches typing errors only. The server decides which addresses it accepts. */
export function isPlausibleEmail(email: string): boolean {
  return /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(normalizeEmail(email));
}

/** Keeps the digits of a typed or pasted code. */
export function normalizeSignInCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
