import type { Dictionary } from '../dictionary';

export const program: Dictionary['program'] = {
  section: 'Mut',
  title: 'Dein Programm',
  todayTask: 'Tagesaufgabe · +{{points}}',
  todayTaskDone: 'Für heute erledigt',
  nextTaskTomorrow: 'Morgen kommt die nächste Aufgabe',
  taskAward: 'Tagesaufgabe +{{points}}',
  weekProgress: 'Woche {{week}} von\u00a0{{total}}',
  week: 'Woche {{week}}',
  taskProgress: '{{done}} von {{total}} erledigt',
  finishedOverline: 'Programm geschafft',
  finishedTitle: 'Bleib dran',
  finishedSummary: 'Du hast alle Wochen hinter dir. Ab jetzt wartet jeden Tag eine andere Aufgabe.',
  weeksTitle: 'Woche für Woche',
  weeksSubtitle: 'Eine Aufgabe am Tag. Eine Woche endet erst mit ihren Aufgaben, Pausen kosten also nichts.',
  skip: 'Aufgabe überspringen',
  skipped: 'Übersprungen',
  statuses: {
    open: 'Kommt noch',
    today: 'Heute',
    done: 'Erledigt',
    skipped: 'Übersprungen',
  },
  professionalHelp: {
    title: 'Du musst das nicht allein schaffen',
    body: 'Laut deinem Tagebuch sind die Attacken seit dem Start nicht seltener geworden. Das ist nicht deine Schuld, aber ein guter Grund für ein ärztliches oder therapeutisches Gespräch.',
    action: 'Übersicht vorbereiten',
  },
};
