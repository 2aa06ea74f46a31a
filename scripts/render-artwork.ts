/**
 * Renders the chapter illustrations to WebP and the app icons to PNG.
 * Run with `npm run generate:artwork`.
 *
 * An SVG with `{{key}}` placeholders is rendered once per locale, with the text of
 * `content/artwork/labels.<locale>.json`. A `\n` in a label starts a new line at x = 0, so
 * `<text>` elements are positioned with `transform`, not with `x` and `y`.
 */
import { accessSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';
import sharp, { type Sharp } from 'sharp';

type LabelsByIllustration = Partial<Record<string, Partial<Record<string, string>>>>;

const ILLUSTRATION_SOURCE_DIRECTORY = 'content/artwork';
const ILLUSTRATION_OUTPUT_DIRECTORY = 'content/media/illustrations';
const ILLUSTRATION_WIDTH = 1080;
const ICON_SOURCE_DIRECTORY = 'apps/mobile/assets/sources';
const ICON_OUTPUT_DIRECTORY = 'apps/mobile/assets';
const ICON_WIDTH = 1024;
const FONT_PATH = 'node_modules/@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf';
const LOCALES = ['en', 'de'];
const PLACEHOLDER_PATTERN = /\{\{(\w+)\}\}/g;

function readSvgSources(directory: string): { name: string; svg: string }[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.svg'))
    .map((fileName) => ({
      name: path.basename(fileName, '.svg'),
      svg: readFileSync(path.join(directory, fileName), 'utf8'),
    }));
}

function insertLabels(svg: string, name: string, locale: string): string {
  const labelsPath = path.join(ILLUSTRATION_SOURCE_DIRECTORY, `labels.${locale}.json`);
  const labels = JSON.parse(readFileSync(labelsPath, 'utf8')) as LabelsByIllustration;
  return svg.replace(PLACEHOLDER_PATTERN, (_placeholder, key: string) => {
    const label = labels[name]?.[key];
    if (label === undefined) {
      throw new Error(`${labelsPath} has no key "${key}" under "${name}".`);
    }
    return label
      .split('\n')
      .map((line, index) => `<tspan x="0" dy="${index === 0 ? '0' : '1.2em'}">${line}</tspan>`)
      .join('');
  });
}

function rasterizeSvg(svg: string, width: number): Sharp {
  const renderer = new Resvg(svg, {
    fitTo: { mode: 'width', value: width },
    font: { fontFiles: [FONT_PATH], loadSystemFonts: false },
  });
  return sharp(renderer.render().asPng());
}

async function writeIllustration(svg: string, fileName: string): Promise<void> {
  await rasterizeSvg(svg, ILLUSTRATION_WIDTH)
    .removeAlpha()
    .webp({ quality: 84, effort: 6, smartSubsample: true })
    .toFile(path.join(ILLUSTRATION_OUTPUT_DIRECTORY, fileName));
}

async function writeIcon(svg: string, fileName: string): Promise<void> {
  const image = rasterizeSvg(svg, ICON_WIDTH);
  const { isOpaque } = await image.stats();
  if (isOpaque) {
    // The App Store rejects an icon with an alpha channel, even a fully opaque one.
    image.removeAlpha();
  }
  await image.png({ compressionLevel: 9 }).toFile(path.join(ICON_OUTPUT_DIRECTORY, fileName));
}

async function renderArtwork(): Promise<void> {
  // resvg omits all text without an error when a font file is missing.
  accessSync(FONT_PATH);

  for (const { name, svg } of readSvgSources(ILLUSTRATION_SOURCE_DIRECTORY)) {
    if (svg.includes('{{')) {
      for (const locale of LOCALES) {
        await writeIllustration(insertLabels(svg, name, locale), `${name}.${locale}.webp`);
      }
    } else {
      await writeIllustration(svg, `${name}.webp`);
    }
  }
  for (const { name, svg } of readSvgSources(ICON_SOURCE_DIRECTORY)) {
    await writeIcon(svg, `${name}.png`);
  }
}

void renderArtwork();
