/** Trims `text`, collapses inner whitespace and composes accents, as labels and names are stored. */
export function normalizeLabel(text: string): string {
  return text.normalize('NFC').trim().replace(/\s+/g, ' ');
}

export function isSameLabel(first: string, second: string): boolean {
  return normalizeLabel(first).toLowerCase() === normalizeLabel(second).toLowerCase();
}

export function countWords(text: string): number {
  return text.match(/\S+/g)?.length ?? 0;
}
