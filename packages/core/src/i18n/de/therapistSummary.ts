import type { Dictionary } from '../dictionary';

export const therapistSummary: Dictionary['therapistSummary'] = {
  title: 'Übersicht für die Praxis',
  tagline: 'Dein Tagebuch und deine Fortschritte auf ein bis zwei Seiten, für den nächsten Termin.',
  bannerTitle: 'Weniger erklären müssen',
  bannerOverline: 'Ein PDF zum Mitnehmen',
  includeNotes: 'Mit meinen Notizen',
  includeNotesHint: 'Hängt deine Notizen aus dem Tagebuch an',
  privacy: 'Das PDF entsteht auf diesem Handy. Du entscheidest, wer es bekommt.',
  create: 'PDF erstellen',
  failed:
    'Das PDF ließ sich nicht erstellen oder teilen. Prüfe den freien Speicher und versuch es noch einmal.',
  figures: {
    loggedDays: 'Erfasste Tage',
    meanLevel: 'Angst im Schnitt',
    episodes: 'Attacken',
    episodesPerWeek: 'Attacken pro Woche',
    attempts: 'Expositionen',
  },
  document: {
    title: 'Angst und Panik im Überblick',
    disclaimer:
      'Selbst erfasst mit der Selbsthilfe-App Leeward. Es sind eigene Einschätzungen, keine Diagnose und kein klinischer Fragebogen.',
    empty: 'In diesem Zeitraum nichts erfasst.',
    omittedRows: 'und {{count}} mehr',
    share: '{{count}} von {{total}}',
    anxiety: 'Stärke der Angst',
    anxietyCaption:
      'Tagesmittel von 0 (ruhig) bis 10 (Panik). Ringe zeigen Tage mit Attacke; Tage ohne Eintrag sind gepunktet überbrückt.',
    weeksCaption: 'Wochen ohne Eintrag haben keinen Balken und zählen nicht zum Mittelwert.',
    sensations: 'Empfindungen',
    locations: 'Orte',
    reviewCaption_one: 'Bei {{count}} Attacke mit Rückblick',
    reviewCaption_other: 'Bei {{count}} Attacken mit Rückblick',
    fears: 'Befürchtungen',
    fearsCaption: 'Wie oft sie eintraten',
    influences: 'Einflüsse',
    influencesCaption:
      'Mittlere Angst an Tagen mit dem Einfluss minus an Tagen ohne ihn. Ein Zusammenhang, keine Ursache.',
    exposure: 'Exposition in Situationen',
    exposureCaption:
      'Überzeugung: wie wahrscheinlich das Befürchtete schien, vor dem ersten und nach dem letzten Versuch.',
    interoceptive: 'Interozeptive Exposition',
    interoceptiveCaption:
      'Angst in der ersten und der letzten Runde sowie Ähnlichkeit mit einer Attacke, jeweils von 0 bis 10.',
    notes: 'Notizen aus dem Tagebuch',
    columns: {
      influence: 'Einfluss',
      daysWith: 'Tage mit',
      daysWithout: 'Tage ohne',
      difference: 'Unterschied',
      situation: 'Situation (erwartete Angst, 0–10)',
      attempts: 'Versuche',
      occurred: 'Eingetreten',
      belief: 'Überzeugung',
      exercise: 'Übung',
      trials: 'Runden',
      similarity: 'Ähnlichkeit',
      fear: 'Angst',
    },
    partlyOccurred: '{{occurred}}, teils {{partly}}',
  },
};
