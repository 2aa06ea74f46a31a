/** The part of a content bundle that names bundled media. The generated types may not exist yet. */
export interface MediaReferences {
  chapters: { imageUrls: string[] }[];
  talkDownScripts: { steps: { audioUrl: string | null }[] }[];
}

function listMediaPaths({ chapters, talkDownScripts }: MediaReferences): string[] {
  return [
    ...chapters.flatMap((chapter) => chapter.imageUrls),
    ...talkDownScripts.flatMap((script) => script.steps).flatMap((step) => step.audioUrl ?? []),
  ];
}

/**
 * Returns the source of the module that bundles illustrations and talk-down recordings.
 * `contentImportPath` is the path of content/ relative to that module.
 */
export function renderMediaModule(bundles: MediaReferences[], contentImportPath: string): string {
  const entries = [...new Set(bundles.flatMap(listMediaPaths))]
    .sort()
    .map(
      (mediaPath) =>
        `  ${JSON.stringify(mediaPath)}: require(${JSON.stringify(`${contentImportPath}/${mediaPath}`)}),\n`,
    );
  return `export const BUNDLED_MEDIA: Record<string, number> = {\n${entries.join('')}};\n`;
}
