import type { Dictionary } from '../dictionary';

export const diaryExport: Dictionary['diaryExport'] = {
  title: 'Export',
  bannerTitle: 'Dein Tagebuch gehört dir',
  introduction: 'Es verlässt dein Handy nur, wenn du es verschickst.',
  period: 'Zeitraum',
  entryCount_one: '{{formattedCount}} Eintrag',
  entryCount_other: '{{formattedCount}} Einträge',
  fileDescription: 'Eine CSV-Datei für Tabellen, mit deinen Notizen',
  emptyRange: 'Keine Einträge in diesem Zeitraum',
  sendMail: 'Per E-Mail',
  share: 'Teilen',
  mailSubject: 'Leeward-Tagebuch, {{startDate}} bis {{endDate}}',
  shareFailed: 'Das Teilen hat nicht geklappt. Versuch es bitte noch einmal.',
  therapistSummaryHint: 'Ein kurzes PDF zum Mitnehmen',
};
