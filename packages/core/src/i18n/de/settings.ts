import type { Dictionary } from '../dictionary';

export const settings: Dictionary['settings'] = {
  title: 'Einstellungen',
  groups: {
    general: 'Allgemein',
    voice: 'Stimme',
    safety: 'Sicherheit',
    data: 'Deine Daten',
  },
  language: 'Sprache',
  languages: { system: 'Wie auf dem Handy', en: 'English', de: 'Deutsch' },
  theme: 'Design',
  themes: { system: 'Wie auf dem Handy', light: 'Hell', dark: 'Dunkel' },
  voice: {
    title: 'Vorlesen',
    hint: 'In Begleitung und Übungen',
    test: 'Stimme testen',
    stopTest: 'Test beenden',
    sample: 'Ich bin bei dir. Lass uns einmal langsam zusammen atmen.',
    missing:
      'Dein Handy hat keine deutsche Stimme, deshalb siehst du nur Text. Du kannst in den Handy-Einstellungen unter Sprachausgabe oder Bedienungshilfen eine hinzufügen.',
    failed:
      'Die Stimme ließ sich nicht abspielen. Prüfe in der Sprachausgabe deines Handys, ob Deutsch geladen ist.',
  },
  country: 'Land für Notrufe',
  noContact: 'Nicht festgelegt',
  safetyNote: 'Wichtiger Hinweis',
  appLock: {
    title: 'App-Sperre',
    hint: 'Die Soforthilfe bleibt offen',
    passcodeRequired:
      'Für die App-Sperre braucht dein Handy einen Sperrcode. Leg ihn in den Handy-Einstellungen fest.',
  },
  backupHint: 'Etwa fürs neue Handy',
  account: 'Austausch-Konto',
  accountHint: 'Anmelden, abmelden oder löschen',
  deleteData: {
    title: 'Lokale Daten löschen',
    hint: 'Alles auf diesem Handy',
    question: 'Alle lokalen Daten löschen?',
    message:
      'Tagebuch, Punkte, Fortschritt, Einstellungen und Downloads werden endgültig von diesem Handy entfernt, und du wirst abgemeldet. Dein Konto und deine Beiträge bleiben.',
    backUpFirst: 'Vorher sichern',
    confirm: 'Alles löschen',
    done: 'Lokale Daten gelöscht',
    failed: 'Es ließ sich nicht alles löschen. Versuch es bitte noch einmal.',
  },
  version: 'Version {{version}}',
  privacy: {
    title: 'Datenschutz',
    hint: 'Was wo gespeichert wird',
    headline: 'Dein Tagebuch gehört nur dir',
    summary: 'Ohne Werbung und Tracking',
    topics: {
      device: {
        title: 'Auf deinem Handy',
        body: 'Tagebuch, Übungen, Punkte, Einstellungen und deine Vertrauensperson bleiben auf diesem Handy. Sie gehen nie an unseren Server und sind auch nicht im Backup deines Handys enthalten.',
      },
      sharing: {
        title: 'Wenn du etwas teilst',
        body: 'Ein Export, eine Zusammenfassung oder eine Sicherung entsteht nur auf deinen Wunsch, und du bestimmst, wohin die Datei geht. Sie ist nicht verschlüsselt.',
      },
      community: {
        title: 'Im Austausch',
        body: 'Wenn du dich anmeldest, speichert unser Server deine E-Mail-Adresse, deinen Anzeigenamen, deine Beiträge und Meldungen. Andere sehen deinen Anzeigenamen und deine Beiträge, nie deine Adresse.',
      },
      content: {
        title: 'Updates und Feedback',
        body: 'Die App fragt unseren Server nach neuen Inhalten und Audiodateien in deiner Sprache. Dabei sieht er deine IP-Adresse. Feedback zu einem Kapitel wird ohne Namen und Konto gesendet.',
      },
      lock: {
        title: 'Mit der App-Sperre',
        body: 'Gesicht, Fingerabdruck oder Code prüft dein Handy. Leeward sieht davon nichts. Die Soforthilfe bleibt offen, samt gemerkten Techniken und Vertrauensperson.',
      },
      deletion: {
        title: 'Löschen',
        body: '„Lokale Daten löschen“ entfernt alles, was Leeward auf diesem Handy speichert. Löschst du dein Konto, verschwindet es samt deinen Beiträgen vom Server.',
      },
    },
  },
};
