import type { Dictionary } from '../dictionary';

export const account: Dictionary['account'] = {
  title: 'Konto',
  signIn: 'Anmelden',
  signedOut: {
    title: 'Du bist nicht angemeldet',
    body: 'Ein Konto brauchst du nur für den Austausch. Alles andere geht ohne.',
  },
  expired: 'Du wurdest abgemeldet. Deine Entwürfe sind noch da.',
  email: {
    title: 'Komm dazu',
    body: 'Wir schicken dir einen Code per E-Mail. Bist du neu, entsteht damit dein Konto.',
    passwordTitle: 'Schön, dass du da bist',
    passwordBody: 'Melde dich mit dem Passwort an, das du im Konto festgelegt hast.',
    label: 'E-Mail-Adresse',
    hint: 'Andere Mitglieder sehen sie nie. Dein Tagebuch bleibt auf deinem Handy.',
    sendCode: 'Code anfordern',
    usePassword: 'Mit Passwort anmelden',
    useCode: 'Vergessen? Nimm einen Code',
  },
  code: {
    title: 'Schau in dein Postfach',
    body: 'Wir haben sechs Ziffern an {{email}} geschickt. Sie gelten 10 Minuten.',
    label: 'Sechsstelliger Code',
    resend: 'Neuen Code senden',
    resendIn: 'Neuer Code in {{count}} s möglich',
    resent: 'Neuer Code gesendet',
    changeEmail: 'Andere Adresse verwenden',
  },
  profile: {
    title: 'Wie sollen wir dich nennen?',
    body: 'Am besten nimmst du einen Spitznamen. Du kannst ihn später ändern.',
    name: 'Anzeigename',
    nameHint: '2 bis 24 Zeichen. Er steht bei deinen Beiträgen.',
    accept: 'Zustimmen und weiter',
    saved: 'Name gespeichert',
    change: 'Anzeigenamen ändern',
    finish: 'Anzeigenamen wählen',
  },
  password: {
    label: 'Passwort',
    show: 'Passwort anzeigen',
    required: 'Gib dein Passwort ein.',
    set: 'Passwort festlegen',
    change: 'Passwort ändern',
    newLabel: 'Neues Passwort',
    hint: 'Mindestens 8 Zeichen. Beim Speichern wirst du auf anderen Geräten abgemeldet.',
    saved: 'Passwort gespeichert',
  },
  blocked: {
    title: 'Blockierte Personen',
    emptyTitle: 'Niemand ist blockiert',
    emptyBody: 'Blockieren kannst du eine Person im Menü ihrer Beiträge.',
    unblock: 'Freigeben',
    unblocked: 'Blockierung aufgehoben',
  },
  privacyPolicy: 'Datenschutz',
  signOut: {
    action: 'Abmelden',
    title: 'Abmelden?',
    body: 'Deine Entwürfe und gespeicherten Themen werden von diesem Handy entfernt. Dein Tagebuch bleibt.',
    unconfirmedTitle: 'Nur auf diesem Handy abgemeldet',
    unconfirmedBody:
      'Unser Server hat die Abmeldung nicht bestätigt. Um die Sitzung auch dort zu beenden, melde dich später an und speichere ein neues Passwort.',
  },
  deletion: {
    action: 'Konto löschen',
    title: 'Konto löschen?',
    body: 'Deine Adresse, dein Name und der Text all deiner Beiträge werden endgültig gelöscht. Antworten anderer bleiben, ebenso das Tagebuch auf diesem Handy.',
    confirm: 'Endgültig löschen',
    done: 'Konto gelöscht',
  },
  guidelines: {
    title: 'Regeln für den Austausch',
    kindness: {
      title: 'Sei freundlich',
      body: 'Keine Beleidigungen, keine Belästigung, kein Hass. Jeder Mensch hat sein eigenes Tempo.',
    },
    experience: {
      title: 'Sprich von deinen Erfahrungen',
      body: 'Stell keine Diagnosen und rate niemandem, Medikamente zu nehmen, abzusetzen oder anders zu dosieren.',
    },
    safety: {
      title: 'Passt aufeinander auf',
      body: 'Du darfst sagen, wenn es dir sehr schlecht geht. Beschreibe keine Methoden für Selbstverletzung oder Suizid und ermutige niemanden dazu.',
    },
    privacy: {
      title: 'Schütze die Privatsphäre',
      body: 'Lass volle Namen, Adressen und Telefonnummern weg. Gib nicht weiter, was andere hier erzählen.',
    },
    advertising: { title: 'Keine Werbung', body: 'Kein Verkauf, kein Spam, keine Heilsversprechen.' },
    reporting: {
      title: 'Wenn etwas nicht stimmt',
      body: 'Im Menü eines Beitrags kannst du ihn melden oder die Person blockieren. Die Moderation kann Beiträge ausblenden und Mitglieder stummschalten.',
    },
  },
};
