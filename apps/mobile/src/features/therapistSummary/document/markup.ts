/** HTML that is safe to embed. Only `html` creates it. */
export interface Markup {
  readonly source: string;
}

export type MarkupValue = Markup | string | number | false | MarkupValue[];

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function serializeValue(value: MarkupValue): string {
  if (value === false) return '';
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  return typeof value === 'object' ? value.source : escapeText(String(value));
}

/** A template tag that escapes every interpolated string, so that the user's text stays text. */
export function html(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return { source: String.raw({ raw: literals }, ...values.map(serializeValue)) };
}
