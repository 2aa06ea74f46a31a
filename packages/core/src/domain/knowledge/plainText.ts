const IMAGE = /!\[[^\]]*\]\([^)]*\)/g;
const BLOCK_MARKER = /^\s*(?:#+|>|[-*+]|\d+[.)])\s+/;
const EMPHASIS_MARKER = /[*_]/g;

/** Lists the headings, paragraphs and list items of a chapter body without their Markdown syntax. */
export function listPlainTextLines(markdown: string): string[] {
  return markdown
    .replace(IMAGE, '')
    .split('\n')
    .map((line) => line.replace(BLOCK_MARKER, '').replace(EMPHASIS_MARKER, '').trim())
    .filter((line) => line !== '');
}
