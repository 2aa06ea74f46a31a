import {
  getFadeGain,
  getFrequencyHz,
  getSampleCount,
  mixSignal,
  renderSignal,
  type RandomGenerator,
} from './signal';

interface BellPartial {
  frequencyRatio: number;
  gain: number;
  /** Time constant of the exponential decay. */
  decayS: number;
  /** Frequency difference within the mode pair that makes a real bowl waver. */
  beatHz: number;
}

export interface ChimeSettings {
  /** Semitones above the root note from which each chime is drawn. */
  notes: number[];
  meanIntervalS: number;
}

export const BELL_DURATION_S = 10;
/** Slower than a real strike, to avoid a startle response. */
const ATTACK_S = 0.03;
const RELEASE_S = 4;

/** The inharmonic modes of a singing bowl. The gains add up to 1. */
const BOWL_PARTIALS: BellPartial[] = [
  { frequencyRatio: 1, gain: 0.6, decayS: 3.6, beatHz: 0.4 },
  { frequencyRatio: 2.76, gain: 0.27, decayS: 2.2, beatHz: 0.7 },
  { frequencyRatio: 5.18, gain: 0.1, decayS: 1.1, beatHz: 2.6 },
  { frequencyRatio: 8.16, gain: 0.03, decayS: 0.5, beatHz: 3.9 },
];

/** Harmonic partials, so that a chime cannot be mistaken for the closing bell. */
const CHIME_PARTIALS: BellPartial[] = [
  { frequencyRatio: 1, gain: 0.85, decayS: 1.8, beatHz: 0.3 },
  { frequencyRatio: 2, gain: 0.12, decayS: 0.9, beatHz: 0.5 },
  { frequencyRatio: 4, gain: 0.03, decayS: 0.3, beatHz: 0.8 },
];

function renderPartials(partials: BellPartial[], midiNote: number): Float32Array {
  const fundamentalHz = getFrequencyHz(midiNote);
  return renderSignal(BELL_DURATION_S, (timeS) => {
    let sample = 0;
    for (const { frequencyRatio, gain, decayS, beatHz } of partials) {
      const frequencyHz = fundamentalHz * frequencyRatio;
      const modePair =
        0.8 * Math.sin(2 * Math.PI * frequencyHz * timeS) +
        0.2 * Math.sin(2 * Math.PI * (frequencyHz + beatHz) * timeS);
      sample += gain * Math.exp(-timeS / decayS) * modePair;
    }
    const releaseGain = getFadeGain((BELL_DURATION_S - timeS) / RELEASE_S);
    return sample * getFadeGain(timeS / ATTACK_S) * releaseGain;
  });
}

/** One strike of a singing bowl, `BELL_DURATION_S` long, with a peak of at most 1. */
export function renderBell(midiNote: number): Float32Array {
  return renderPartials(BOWL_PARTIALS, midiNote);
}

/** Sparse single notes that start after the opening bell and end before the closing bell. */
export function renderChimes(
  { notes, meanIntervalS }: ChimeSettings,
  rootNote: number,
  durationS: number,
  getRandom: RandomGenerator,
): Float32Array {
  const samples = new Float32Array(getSampleCount(durationS));
  const lastOffsetS = durationS - 2 * BELL_DURATION_S;
  let offsetS = BELL_DURATION_S;
  while (offsetS < lastOffsetS) {
    const semitones = notes[Math.floor(getRandom(0, notes.length))] ?? 0;
    const chime = renderPartials(CHIME_PARTIALS, rootNote + semitones);
    mixSignal(samples, chime, { offsetS, gain: getRandom(0.5, 1) });
    offsetS += meanIntervalS * getRandom(0.5, 1.5);
  }
  return samples;
}
