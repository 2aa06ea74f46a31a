import type { Dictionary } from '../dictionary';

export const insights: Dictionary['insights'] = {
  meanLevel: 'Angst im Schnitt',
  chartLabel_one: 'Angstkurve, 0 bis 10. {{count}} erfasster Tag, im Schnitt {{mean}}.',
  chartLabel_other:
    'Angstkurve, 0 bis 10. {{count}} erfasste Tage, im Schnitt {{mean}}, von {{first}} auf {{last}}.',
  episodeCount_one: '{{count}} Panikattacke',
  episodeCount_other: '{{count}} Panikattacken',
  loggedDayCount_one: '{{count}} Tag erfasst',
  loggedDayCount_other: '{{count}} Tage erfasst',
  emptyPeriod: 'Keine Einträge in den letzten {{count}} Tagen.',
  associations: {
    title: 'Was deine Angst begleitet',
    subtitle: 'Tage mit und ohne im Vergleich',
    dayCounts_one: '{{count}} Tag, {{dayCountWithout}} ohne',
    dayCounts_other: '{{count}} Tage, {{dayCountWithout}} ohne',
    notEnoughData: 'zu wenige Daten',
    early: 'vorläufig',
    empty: 'Tippe in deinen Einträgen Einflüsse an, dann werden sie hier verglichen.',
    explanation:
      'Du siehst, was zusammen auftritt, nicht, was die Ursache ist. Ein Ergebnis braucht {{count}} erfasste Tage mit dem Einfluss und {{count}} ohne.',
  },
  weeks: {
    title: 'Attacken pro Woche',
    subtitle: 'Die letzten {{count}} Wochen bis heute',
    description: 'Woche ab {{date}}: {{summary}}',
    noEntries: 'keine Einträge',
  },
  reviews: {
    title: 'Deine eigene Erfahrung',
    subtitle_one: 'Aus {{count}} Rückblick',
    subtitle_other: 'Aus {{count}} Rückblicken',
    share: '{{count}} von {{total}}',
    fearsOccurred: 'Wie oft das Befürchtete eintrat',
    occurrences_one: '{{occurredCount}} von {{count}} Mal',
    occurrences_other: '{{occurredCount}} von {{count}} Mal',
    sensations: 'Was du am häufigsten gespürt hast',
    locations: 'Wo es passiert ist',
    durations: 'Wie lange es gedauert hat',
    copingStrategies: 'Was geholfen hat',
    start: 'Rückblick beginnen',
    invitation: 'Mit einem Rückblick siehst du, wie oft deine Befürchtungen eintreten und was dir hilft.',
  },
};
