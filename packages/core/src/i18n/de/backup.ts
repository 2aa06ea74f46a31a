import type { Dictionary } from '../dictionary';

export const backup: Dictionary['backup'] = {
  title: 'Datensicherung',
  introTitle: 'Nimm alles mit',
  introBody:
    'Dein Tagebuch ist nicht im Backup deines Handys enthalten. Sichere es deshalb ab und zu als Datei.',
  privacyHint: 'Wer die Datei hat, kann sie lesen. Bewahre sie deshalb gut auf.',
  create: 'Sicherung erstellen',
  creating: 'Sicherung wird erstellt',
  createFailed: 'Die Sicherung hat nicht geklappt. Prüfe den freien Speicher und versuch es noch einmal.',
  choose: 'Aus Datei wiederherstellen',
  checking: 'Datei wird geprüft',
  partial: {
    title: 'Ein Teil deiner Daten fehlt',
    body: 'Manche Daten sind gerade nicht lesbar, die Sicherung wäre also unvollständig. Behalte auch deine älteren Sicherungen.',
    confirm: 'Den Rest sichern',
  },
  preview: {
    title: 'Sicherung übernehmen?',
    createdAt: 'Erstellt am {{date}}',
    preferences: 'Deine Einstellungen',
    incomplete: 'Beim Erstellen waren manche Daten nicht lesbar. Diese Sicherung ist deshalb unvollständig.',
    mergeHint:
      'Sie ergänzt, was schon auf diesem Handy ist. Gibt es einen Eintrag doppelt, bleibt der neuere.',
    confirm: 'Wiederherstellen',
  },
  contents: {
    entries: 'Tagebucheinträge',
    influences: 'Einflüsse',
    points: 'Punkte',
    chapters: 'Gelesene Kapitel',
    favourites: 'Gemerkte Techniken',
    presets: 'Atemvorlagen',
    exposureSteps: 'Stufen der Angstleiter',
    interoceptiveTrials: 'Runden der Körperübungen',
  },
  restoring: 'Daten werden übernommen',
  keepOpen: 'Lass Leeward einen Moment geöffnet.',
  restoredTitle: 'Sicherung übernommen',
  restoredBody: 'Deine Daten sind jetzt auf diesem Handy. Mach da weiter, wo du aufgehört hast.',
  lockNotRestored: 'Die App-Sperre wird nicht mitgesichert. Du findest sie in den Einstellungen.',
  rejectedTitle: 'Es wurde nichts geändert',
  rejections: {
    tooLarge: 'Diese Datei hat mehr als {{limit}} MB und ist damit zu groß für eine Leeward-Sicherung.',
    unreadable: 'Diese Datei ließ sich nicht öffnen. Liegt sie in einer Cloud, lade sie zuerst herunter.',
    empty: 'Diese Datei ist leer. Kopiere die Sicherung noch einmal oder lade sie neu herunter.',
    foreign:
      'Das ist keine Leeward-Sicherung. Such nach einer Datei, deren Name mit „leeward-backup“ beginnt.',
    truncated:
      'Diese Sicherung ist abgeschnitten oder beschädigt. Kopiere sie noch einmal oder lade sie neu herunter.',
    newerVersion:
      'Diese Sicherung stammt aus einer neueren Version von Leeward. Aktualisiere zuerst die App.',
    invalid:
      'In dieser Sicherung fehlt ein Wert oder er ist beschädigt ({{fieldPath}}). Versuch es mit einer anderen.',
  },
  localDataIncomplete:
    'Manche Daten auf diesem Handy sind nicht lesbar. Kümmere dich zuerst darum und versuch es dann noch einmal.',
  interruptedTitle: 'Nur ein Teil wurde übernommen',
  interruptedBody:
    'Es ist nichts verloren. Prüfe den freien Speicher und wähle dann dieselbe Datei noch einmal.',
};
