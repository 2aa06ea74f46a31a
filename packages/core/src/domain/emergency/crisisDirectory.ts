/** ISO 3166-1 alpha-2 codes, and `other` for every country without an entry. */
export const COUNTRY_CODES = [
  'AT',
  'AU',
  'CA',
  'CH',
  'DE',
  'GB',
  'IE',
  'IN',
  'NZ',
  'US',
  'ZA',
  'other',
] as const;

export type CountryCode = (typeof COUNTRY_CODES)[number];

/** A service that answers 24 hours a day. Numbers are national, spaced as the operator prints them. */
export interface CrisisLine {
  name: string;
  channel: 'call' | 'text';
  number: string;
  /** The word that starts a conversation on a text line. */
  keyword?: string;
}

export interface CrisisResources {
  /** The preferred number is first. */
  emergencyNumbers: string[];
  crisisLines: CrisisLine[];
}

export const HELPLINE_DIRECTORY_HOST = 'findahelpline.com';

export const CRISIS_DIRECTORY: Record<CountryCode, CrisisResources> = {
  AT: {
    emergencyNumbers: ['144', '112'],
    crisisLines: [{ name: 'TelefonSeelsorge', channel: 'call', number: '142' }],
  },
  AU: {
    emergencyNumbers: ['000'],
    crisisLines: [
      { name: 'Lifeline', channel: 'call', number: '13 11 14' },
      { name: 'Lifeline', channel: 'text', number: '0477 13 11 14' },
    ],
  },
  CA: {
    emergencyNumbers: ['911'],
    crisisLines: [
      { name: '9-8-8 Suicide Crisis Helpline', channel: 'call', number: '988' },
      { name: '9-8-8 Suicide Crisis Helpline', channel: 'text', number: '988' },
    ],
  },
  CH: {
    emergencyNumbers: ['144', '112'],
    crisisLines: [{ name: 'Die Dargebotene Hand', channel: 'call', number: '143' }],
  },
  DE: {
    emergencyNumbers: ['112'],
    crisisLines: [
      { name: 'TelefonSeelsorge', channel: 'call', number: '0800 111 0 111' },
      { name: 'TelefonSeelsorge', channel: 'call', number: '0800 111 0 222' },
    ],
  },
  GB: {
    emergencyNumbers: ['999'],
    crisisLines: [
      { name: 'Samaritans', channel: 'call', number: '116 123' },
      { name: 'Shout', channel: 'text', number: '85258', keyword: 'SHOUT' },
    ],
  },
  IE: {
    emergencyNumbers: ['112', '999'],
    crisisLines: [
      { name: 'Samaritans', channel: 'call', number: '116 123' },
      { name: 'Pieta', channel: 'call', number: '1800 247 247' },
      { name: 'Pieta', channel: 'text', number: '51444', keyword: 'HELP' },
    ],
  },
  IN: {
    emergencyNumbers: ['112'],
    crisisLines: [
      { name: 'Tele MANAS', channel: 'call', number: '14416' },
      { name: 'Tele MANAS', channel: 'call', number: '1800 891 4416' },
    ],
  },
  NZ: {
    emergencyNumbers: ['111'],
    crisisLines: [
      { name: 'Need to Talk?', channel: 'call', number: '1737' },
      { name: 'Need to Talk?', channel: 'text', number: '1737' },
    ],
  },
  US: {
    emergencyNumbers: ['911'],
    crisisLines: [
      { name: '988 Suicide & Crisis Lifeline', channel: 'call', number: '988' },
      { name: '988 Suicide & Crisis Lifeline', channel: 'text', number: '988' },
    ],
  },
  ZA: {
    emergencyNumbers: ['112', '10177'],
    crisisLines: [{ name: 'SADAG', channel: 'call', number: '0800 567 567' }],
  },
  other: { emergencyNumbers: [], crisisLines: [] },
};

export function matchCountry(regionCode: string | null): CountryCode {
  return COUNTRY_CODES.find((code) => code === regionCode) ?? 'other';
}
