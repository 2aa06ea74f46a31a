import type { Locale } from '@leeward/core';
import type { TFunction } from 'i18next';

import { html, type Markup } from './markup';

export const DOCUMENT_NAMESPACES = ['therapistSummary', 'diary', 'insights', 'exposureHierarchy'] as const;

export interface DocumentLanguage {
  t: TFunction<typeof DOCUMENT_NAMESPACES>;
  locale: Locale;
}

interface SectionHeader {
  title: string;
  caption: string;
}

interface TableSection extends SectionHeader {
  columns?: string[];
  rows: (string | number)[][];
  /** Bounds the table's height, which keeps the document to two pages. */
  maxRowCount: number;
}

/** With a `body` of false, the section says that nothing was recorded. */
export function renderSection(
  { title, caption }: SectionHeader,
  body: Markup | false,
  { t }: DocumentLanguage,
): Markup {
  return html`
    <section>
      <h2>${title}</h2>
      <p class="caption">${body ? caption : t('document.empty')}</p>
      ${body}
    </section>
  `;
}

export function renderTableSection(
  { columns = [], rows, maxRowCount, ...header }: TableSection,
  language: DocumentLanguage,
): Markup {
  const omittedRowCount = rows.length - maxRowCount;
  const headerCells = columns.map((column) => html`<th>${column}</th>`);
  const bodyCells = rows.slice(0, maxRowCount).map((row) => row.map((cell) => html`<td>${cell}</td>`));
  const table = html`
    <table>
      ${[headerCells, ...bodyCells].map(
        (cells) =>
          html`<tr>
            ${cells}
          </tr>`,
      )}
    </table>
    <p class="caption">
      ${omittedRowCount > 0 && language.t('document.omittedRows', { count: omittedRowCount })}
    </p>
  `;
  return renderSection(header, rows.length > 0 && table, language);
}
