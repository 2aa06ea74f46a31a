import type { Dictionary } from '../dictionary';

export const lock: Dictionary['lock'] = {
  lockedTitle: 'Leeward ist gesperrt',
  lockedBody: 'Dein Tagebuch bleibt privat. Die Soforthilfe geht immer.',
  unreadableBody: 'Deine Einstellungen sind nicht lesbar. Zur Sicherheit bleibt Leeward gesperrt.',
  unlock: 'Entsperren',
  failed: 'Dein Handy hat dich nicht erkannt. Versuch es noch einmal.',
  prompts: {
    unlock: 'Leeward entsperren',
    enable: 'App-Sperre einschalten',
    disable: 'App-Sperre ausschalten',
  },
  passcodeRemoved: 'Entsperrt, weil dein Handy keinen Sperrcode mehr hat.',
};
