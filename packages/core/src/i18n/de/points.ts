import type { Dictionary } from '../dictionary';

export const points: Dictionary['points'] = {
  title: 'Punkte',
  totalOverline: 'Bisher gesammelt',
  total: '{{points}} Punkte',
  todayLabel: 'heute',
  thisWeek: 'Diese Woche',
  activeDays_one: '{{count}} aktiver Tag',
  activeDays_other: '{{count}} aktive Tage',
  activeDay: '{{date}}: aktiv',
  emptyTitle: 'Noch keine Punkte',
  emptyBody: 'Lesen, Üben, Tagebuch schreiben: Alles zählt. Für den Anfang reichen zwei Minuten.',
  emptyAction: 'Eine Runde atmen',
  records: {
    entry: 'Eintrag im Tagebuch',
    review: 'Rückblick',
    exposureStep: 'Angstleiter ergänzt',
    exposureAttempt: 'Angstleiter geübt',
  },
  kinds: {
    read: 'Kapitel',
    practise: 'Übung',
    breathe: 'Atemübung',
    meditate: 'Meditation',
    diary: 'Tagebuch',
    talkdown: 'Begleitung',
    post: 'Beitrag im Austausch',
    task: 'Tagesaufgabe',
  },
};
