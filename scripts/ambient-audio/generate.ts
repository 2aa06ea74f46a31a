/**
 * Synthesises the ambient track of each meditation into content/media/audio/. Requires ffmpeg.
 *
 * Usage: npx tsx scripts/ambient-audio/generate.ts [meditation id ...]
 */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'yaml';

import { TRACK_PRESETS } from './presets';
import { SAMPLE_RATE_HZ } from './signal';
import { renderTrack } from './track';

interface Meditation {
  id: string;
  narrated: boolean;
  durationS: number;
  audioUrl: string;
}

const CONTENT_DIRECTORY = path.resolve(__dirname, '../../content');
/** About 280 kB per minute of audio. */
const BIT_RATE = '36k';

function encodeAac(samples: Float32Array, outputPath: string): void {
  mkdirSync(path.dirname(outputPath), { recursive: true });
  const ffmpegOptions = [
    ['-y', '-loglevel', 'error'],
    ['-f', 'f32le', '-ar', String(SAMPLE_RATE_HZ), '-ac', '1', '-i', 'pipe:0'],
    ['-c:a', 'aac', '-b:a', BIT_RATE],
    // Omits the encoder version, so that equal samples give an equal file.
    ['-fflags', '+bitexact', '-flags:a', '+bitexact'],
    // Writes the index before the audio data, so that playback can start while streaming.
    ['-movflags', '+faststart'],
  ];
  execFileSync('ffmpeg', [...ffmpegOptions.flat(), outputPath], { input: samples });
}

/** Excludes narrated meditations, whose `audioUrl` is a recording that must not be overwritten. */
function readAmbientMeditations(): Map<string, Meditation> {
  const source = readFileSync(path.join(CONTENT_DIRECTORY, 'en/meditations.yaml'), 'utf8');
  const meditations = (parse(source) as Meditation[]).filter(({ narrated }) => !narrated);
  return new Map(meditations.map((meditation) => [meditation.id, meditation]));
}

function generateTracks(requestedIds: string[]): void {
  const meditations = readAmbientMeditations();
  for (const id of requestedIds.length > 0 ? requestedIds : meditations.keys()) {
    const meditation = meditations.get(id);
    if (!meditation) {
      throw new Error(`meditations.yaml has no entry with id "${id}" and narrated: false.`);
    }
    const preset = TRACK_PRESETS[id];
    if (!preset) {
      throw new Error(`TRACK_PRESETS has no entry for meditation id "${id}".`);
    }
    const outputPath = path.join(CONTENT_DIRECTORY, meditation.audioUrl);
    encodeAac(renderTrack(preset, meditation.durationS), outputPath);
    console.log(`Wrote ${meditation.audioUrl} (${meditation.durationS} s)`);
  }
}

generateTracks(process.argv.slice(2));
