const DIALABLE_NUMBER = /^\+?\d{3,15}$/;

/** Spacing, punctuation, and the invisible direction marks that address books add to a copied number. */
const FORMATTING_CHARACTERS = /[\s()./\p{Pd}\p{Cf}]/gu;

/** The "(0)" in "+49 (0)30 …" is dialled only without the country code. */
const OPTIONAL_TRUNK_PREFIX = /(?<=\d\s*)\(0\)/;

function removeFormatting(number: string): string {
  return number.replace(OPTIONAL_TRUNK_PREFIX, '').replace(FORMATTING_CHARACTERS, '');
}

export function isPhoneNumber(text: string): boolean {
  return DIALABLE_NUMBER.test(removeFormatting(text));
}

export function createPhoneUrl(channel: 'call' | 'text', number: string): string {
  return `${channel === 'call' ? 'tel' : 'sms'}:${removeFormatting(number)}`;
}
