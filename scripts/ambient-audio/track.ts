import { BELL_DURATION_S, renderBell, renderChimes, type ChimeSettings } from './bell';
import { renderPad, type PadSettings } from './pad';
import {
  createRandomGenerator,
  getFadeGain,
  getLinearGain,
  getSampleCount,
  measureRms,
  mixSignal,
  renderSignal,
} from './signal';
import { renderWater, type WaterSettings } from './water';

/** Levels are in dBFS. */
export interface TrackPreset {
  seed: number;
  /** MIDI note number of the key. The bells sound one octave above it. */
  rootNote: number;
  bellPeakDb: number;
  pad: PadSettings & { rmsDb: number };
  water: WaterSettings & { rmsDb: number };
  chimes?: ChimeSettings & { peakDb: number };
}

const FADE_IN_S = 8;
const FADE_OUT_S = 16;

function renderBackground(preset: TrackPreset, durationS: number): Float32Array {
  const getRandom = createRandomGenerator(preset.seed);
  const samples = new Float32Array(getSampleCount(durationS));

  const pad = renderPad(preset.pad, preset.rootNote, durationS, getRandom);
  mixSignal(samples, pad, { gain: getLinearGain(preset.pad.rmsDb) / measureRms(pad) });

  const water = renderWater(preset.water, durationS, getRandom);
  mixSignal(samples, water, { gain: getLinearGain(preset.water.rmsDb) / measureRms(water) });

  if (preset.chimes) {
    const chimes = renderChimes(preset.chimes, preset.rootNote, durationS, getRandom);
    mixSignal(samples, chimes, { gain: getLinearGain(preset.chimes.peakDb) });
  }
  return samples;
}

/** Mono samples with one bell at 0 and one at `durationS - BELL_DURATION_S`. */
export function renderTrack(preset: TrackPreset, durationS: number): Float32Array {
  const background = renderBackground(preset, durationS);
  const samples = renderSignal(durationS, (timeS, index) => {
    const gain = getFadeGain(timeS / FADE_IN_S) * getFadeGain((durationS - timeS) / FADE_OUT_S);
    return gain * (background[index] ?? 0);
  });

  const bell = renderBell(preset.rootNote + 12);
  for (const offsetS of [0, durationS - BELL_DURATION_S]) {
    mixSignal(samples, bell, { offsetS, gain: getLinearGain(preset.bellPeakDb) });
  }
  return samples;
}
