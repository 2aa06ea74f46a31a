import { getFrequencyHz, getSampleCount, mixSignal, renderSignal, type RandomGenerator } from './signal';

export interface PadSettings {
  /** Each chord lists semitones above the root note. The sequence repeats. */
  chords: number[][];
  chordDurationS: number;
  /** Amplitude of each harmonic, starting with the fundamental. */
  harmonicGains: number[];
}

const WAVETABLE_SIZE = 16_384;
/** Below 1, so that the two oscillators of a note never cancel each other out. */
const DETUNED_OSCILLATOR_GAIN = 0.35;

function createWavetable(harmonicGains: number[]): Float32Array {
  return Float32Array.from({ length: WAVETABLE_SIZE }, (_, index) => {
    const phase = (2 * Math.PI * index) / WAVETABLE_SIZE;
    return harmonicGains.reduce(
      (sum, gain, harmonicIndex) => sum + gain * Math.sin((harmonicIndex + 1) * phase),
      0,
    );
  });
}

function readWavetable(wavetable: Float32Array, cycles: number): number {
  return wavetable[Math.floor((cycles - Math.floor(cycles)) * WAVETABLE_SIZE)] ?? 0;
}

function renderNote(
  wavetable: Float32Array,
  frequencyHz: number,
  durationS: number,
  getRandom: RandomGenerator,
): Float32Array {
  // The beat frequency stays far below 1 Hz so that it cannot resemble a pulse.
  const detunedFrequencyHz = frequencyHz + getRandom(0.06, 0.22);
  const phaseOffset = getRandom(0, 1);
  return renderSignal(durationS, (timeS) => {
    const primary = readWavetable(wavetable, frequencyHz * timeS);
    const detuned = readWavetable(wavetable, detunedFrequencyHz * timeS + phaseOffset);
    return Math.sin((Math.PI * timeS) / durationS) * (primary + DETUNED_OSCILLATOR_GAIN * detuned);
  });
}

/** Sustained chords. Each overlaps half of the next, which gives an equal-power crossfade. */
export function renderPad(
  { chords, chordDurationS, harmonicGains }: PadSettings,
  rootNote: number,
  durationS: number,
  getRandom: RandomGenerator,
): Float32Array {
  const wavetable = createWavetable(harmonicGains);
  // The pre-roll is discarded, so the result starts at the peak of the first chord.
  const preRollS = chordDurationS;
  const samples = new Float32Array(getSampleCount(preRollS + durationS));
  for (let chordIndex = 0; chordIndex * chordDurationS < preRollS + durationS; chordIndex += 1) {
    for (const semitones of chords[chordIndex % chords.length] ?? []) {
      const frequencyHz = getFrequencyHz(rootNote + semitones);
      const note = renderNote(wavetable, frequencyHz, 2 * chordDurationS, getRandom);
      // A roll-off of 3 dB per octave keeps high notes from competing with speech.
      const gain = getRandom(0.8, 1) * 2 ** (-semitones / 24);
      mixSignal(samples, note, { offsetS: chordIndex * chordDurationS, gain });
    }
  }
  return samples.subarray(getSampleCount(preRollS));
}
