import type { Dictionary } from '../dictionary';

export const home: Dictionary['home'] = {
  helpSubtitle: 'Eine ruhige Stimme führt dich durch die Welle',
  settings: 'Einstellungen',
  points_one: 'Punkt',
  points_other: 'Punkte',
  streak_one: 'Tag in Folge',
  streak_other: 'Tage in Folge',
  chaptersRead: '{{count}} von {{total}}',
  measuresSaved: '{{count}} gemerkt',
  measuresAvailable: '{{count}} zur Wahl',
  meditationRange: '{{shortest}}–{{longest}} Min.',
  logToday: 'Eintragen',
  loggedToday: 'Erledigt',
  community: 'Forum, Chat',
};
