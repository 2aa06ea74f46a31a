import type { Dictionary } from '../dictionary';

export const interoceptiveExposure: Dictionary['interoceptiveExposure'] = {
  title: 'Körperübungen',
  tagline: 'Löse Herzklopfen oder Schwindel bewusst aus und erlebe, was dann passiert.',
  ratingRequired: 'Tippe auf die Skala.',
  checklist: {
    title: 'Zuerst deine Gesundheit',
    body: 'Die Übungen lösen starke Empfindungen aus und passen nicht für alle. Gespeichert wird nur das Ergebnis, auf diesem Handy.',
    answers: { no: 'Nein', yes: 'Ja' },
    progress: '{{answered}} von {{total}} beantwortet',
    submit: 'Weiter',
    repeat: 'Fragen zur Gesundheit neu beantworten',
  },
  questions: {
    unexamined: 'Hast du Beschwerden, die noch nicht ärztlich abgeklärt sind?',
    heart: 'Hast du Probleme mit Herz oder Blutdruck, oder hattest du einen Schlaganfall oder ein Aneurysma?',
    lungs: 'Hast du Asthma, COPD oder eine andere Erkrankung der Lunge?',
    neurological: 'Hast du Epilepsie, Migräne oder Drehschwindel, oder wirst du leicht ohnmächtig?',
    pregnancy: 'Bist du schwanger oder könntest du es sein?',
    physical: 'Hast du Probleme mit Nacken oder Rücken oder grünen Star, oder wurdest du kürzlich operiert?',
    mentalHealth: 'Hast du eine Essstörung, PTBS, Dissoziationen, eine Psychose oder Suizidgedanken?',
    acute: 'Bist du gerade krank oder stehst du unter Alkohol oder Drogen?',
  },
  askDoctor: {
    title: 'Hol dir erst ärztlichen Rat',
    body: 'Wegen einer deiner Antworten passen diese Übungen vielleicht nicht zu dir. In einer Praxis lässt sich klären, welche infrage kommen. Dein Programm geht ohne sie weiter.',
  },
  missing: {
    title: 'Diese Übung gibt es nicht mehr',
    body: 'Ein Update hat sie entfernt. Die anderen sind noch da.',
  },
  list: {
    bannerTitle: 'Dem Körper begegnen',
    advice: 'Probiere jede Übung aus. Wiederhole, was deinen Attacken ähnelt.',
    title: 'Übungen',
    order: 'Die sanfteste zuerst',
    history_one: '{{count}} Runde · Ähnlichkeit {{similarity}}/10',
    history_other: '{{count}} Runden · Ähnlichkeit {{similarity}}/10',
    dailyTasks: 'Auch als Tagesaufgabe',
    dailyTasksHint: 'Ab und zu, später im Programm',
  },
  preparation: {
    start: 'Starten · {{count}} Sekunden',
    risingTitle: 'Deine Angst ist gewachsen',
    risingBody:
      'An deinen letzten drei Tagen mit dieser Übung ist sie gestiegen. Übe sie vielleicht besser in einer Therapie.',
  },
  fearScale: { minimum: '0 · keine', maximum: '10 · Panik' },
  similarityScale: { minimum: '0 · gar nicht', maximum: '10 · genau' },
  session: {
    title: 'Lass es kommen',
    hint: 'Hör auf bei Schmerzen, pfeifendem Atem oder drohender Ohnmacht.',
    remaining_one: 'Noch {{count}} Sekunde',
    remaining_other: 'Noch {{count}} Sekunden',
  },
  rating: {
    title: 'Geschafft. Spür nach.',
    body: 'Lass die Empfindungen von selbst abklingen.',
    stoppedTitle: 'Aufhören ist in Ordnung.',
    stoppedBody: 'Wähle bei Brustschmerzen oder Ohnmacht den Notruf.',
    expectedFear: 'Wie viel Angst erwartest du?',
    actualFear: 'Wie viel Angst hattest du?',
    similarity: 'Wie sehr glich es einer Attacke?',
  },
  summary: {
    title: 'Du hast es gewagt.',
    body: 'Der Versuch zählt, egal was die Zahlen sagen. Am meisten lernst du aus mehreren Runden nacheinander.',
    stoppedBody:
      'Hast du wegen Schmerzen, pfeifendem Atem oder drohender Ohnmacht aufgehört, hol dir vor der nächsten Runde ärztlichen Rat.',
    expected: 'Erwartet {{level}}',
    actual: 'Erlebt {{level}}',
    again: 'Noch eine Runde',
  },
};
