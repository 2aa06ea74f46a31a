import { lightColors } from '../../../theme/colors';

import { html } from './markup';

const { text, textMuted, border, primaryText, primaryTint, info, surface } = lightColors;

/** Android reads the page margin from `@page`. The document loads no fonts or other resources. */
export const DOCUMENT_STYLES = html`
  <style>
    @page {
      size: A4;
      margin: 40pt;
    }
    * {
      margin: 0;
      box-sizing: border-box;
      -webkit-print-color-adjust: exact;
    }
    body {
      font:
        9pt/1.35 -apple-system,
        Roboto,
        Helvetica,
        Arial,
        sans-serif;
      color: ${text};
      word-break: break-word;
    }
    header {
      display: flex;
      justify-content: space-between;
      align-items: baseline;
      margin-bottom: 4pt;
    }
    h1 {
      font-size: 18pt;
    }
    h2 {
      font-size: 11pt;
      color: ${primaryText};
    }
    section {
      margin-top: 16pt;
      page-break-inside: avoid;
    }
    table {
      width: 100%;
      margin-top: 4pt;
      border-collapse: collapse;
      font-size: 8.5pt;
      line-height: 1.2;
    }
    th,
    td {
      padding: 2.5pt 0 2.5pt 8pt;
      border-bottom: 0.5pt solid ${border};
      text-align: right;
      vertical-align: top;
      white-space: nowrap;
    }
    th {
      width: 58pt;
    }
    th:first-child,
    td:first-child {
      width: auto;
      padding-left: 0;
      text-align: left;
      white-space: normal;
    }
    th,
    .caption {
      font-size: 8pt;
      color: ${textMuted};
    }
    .columns {
      display: flex;
      gap: 18pt;
    }
    .figures {
      display: flex;
      gap: 6pt;
      margin-top: 12pt;
    }
    .columns > *,
    .figures > * {
      flex: 1;
    }
    .figures p {
      padding: 8pt;
      border-radius: 6pt;
      background: ${primaryTint};
      font-size: 8pt;
    }
    .figures strong {
      display: block;
      font-size: 17pt;
    }
    .notes section {
      page-break-before: always;
      page-break-inside: auto;
    }
    .notes article {
      margin-top: 8pt;
      page-break-inside: avoid;
    }
    .notes pre {
      font: inherit;
      white-space: pre-wrap;
    }
    svg {
      display: block;
      width: 100%;
      margin-top: 4pt;
      overflow: visible;
      font-size: 10.5px;
      fill: ${textMuted};
    }
    svg line {
      stroke: ${border};
    }
    svg rect,
    svg circle {
      fill: ${primaryText};
    }
    svg path {
      fill: none;
      stroke: ${primaryText};
      stroke-width: 1.4;
      stroke-linejoin: round;
    }
    svg .area {
      fill: ${primaryTint};
      stroke: none;
    }
    svg .gap {
      stroke-dasharray: 1 3;
    }
    svg .episode {
      fill: ${surface};
      stroke: ${info};
      stroke-width: 1.8;
    }
  </style>
`;
