import type { Dictionary } from '../dictionary';

export const help: Dictionary['help'] = {
  title: 'Panik steigt an\nund geht vorbei.',
  subtitle: 'Nimm, was dir am leichtesten fällt.',
  talkDown: 'Begleitung',
  talkDownSubtitle: 'Schritt für Schritt',
  readSilently: 'Still lesen',
  quickBreathing: 'Atemübung',
  gentleBreathing: 'Lieber langsam und sanft',
  favouriteMeasures: 'Deine gemerkten Techniken',
  suggestedMeasures: 'Oder probier eine Technik',
  feelBetter: 'Mir geht es besser',
  relievedTitle: 'Du hast es durchgestanden.',
  relievedBody: 'Das warst du selbst. Lass dir einen Moment Zeit, bevor es weitergeht.',
  completedTitle: 'Du bist dabeigeblieben.',
  completedBody: 'Wie auch immer es dir jetzt geht: Du hast nichts falsch gemacht.',
  logEpisode: 'Diese Attacke eintragen?',
  notNow: 'Jetzt nicht',
  stillAnxious: 'Ist die Angst noch da?',
  goAgain: 'Noch einmal von vorn',
  breathe: 'Langsam atmen',
  callSomeone: 'Jemanden anrufen',
};
