import type { Dictionary } from '../dictionary';

export const chat: Dictionary['chat'] = {
  welcome: { title: 'Setz dich dazu', body: 'Sag Hallo oder lies einfach mit.' },
  rooms: 'Räume',
  composer: 'Deine Nachricht',
  live: 'Verbunden',
  polling: 'Lädt alle paar Sekunden',
  earlier: 'Frühere Nachrichten',
  you: 'Du',
  messageHint: 'Öffnet die Optionen zu dieser Nachricht',
  empty: { title: 'Hier ist es still', body: 'Sag Hallo. Die anderen sehen es, wenn sie vorbeischauen.' },
};
