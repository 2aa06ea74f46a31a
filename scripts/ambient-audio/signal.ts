/** The tracks have little energy above 8 kHz, so a higher rate would only cost bits. */
export const SAMPLE_RATE_HZ = 24_000;

/** Returns a uniformly distributed number in [minimum, maximum). */
export type RandomGenerator = (minimum: number, maximum: number) => number;

/** A 32-bit linear congruential generator: an equal `seed` gives an equal sequence. */
export function createRandomGenerator(seed: number): RandomGenerator {
  let state = seed;
  return (minimum, maximum) => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) | 0;
    return minimum + ((state >>> 0) / 2 ** 32) * (maximum - minimum);
  };
}

export function getSampleCount(durationS: number): number {
  return Math.round(durationS * SAMPLE_RATE_HZ);
}

export function getFrequencyHz(midiNote: number): number {
  return 440 * 2 ** ((midiNote - 69) / 12);
}

/** Radians by which an oscillator at `frequencyHz` advances per sample. */
export function getPhaseIncrement(frequencyHz: number): number {
  return (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
}

export function getLinearGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

/** Smoothstep of `progress` clamped to [0, 1]. Its zero slope at both ends prevents clicks. */
export function getFadeGain(progress: number): number {
  const clamped = Math.min(1, Math.max(0, progress));
  return clamped * clamped * (3 - 2 * clamped);
}

/** Calls `getSample` once per sample, in order, so it may keep filter state. */
export function renderSignal(
  durationS: number,
  getSample: (timeS: number, index: number) => number,
): Float32Array {
  const samples = new Float32Array(getSampleCount(durationS));
  for (let index = 0; index < samples.length; index += 1) {
    samples[index] = getSample(index / SAMPLE_RATE_HZ, index);
  }
  return samples;
}

/** Adds `source` to `target` in place from `offsetS`, dropping samples past the end of `target`. */
export function mixSignal(
  target: Float32Array,
  source: Float32Array,
  { offsetS = 0, gain = 1 }: { offsetS?: number; gain?: number },
): void {
  const region = target.subarray(getSampleCount(offsetS));
  const sampleCount = Math.min(region.length, source.length);
  for (let index = 0; index < sampleCount; index += 1) {
    region[index] = (region[index] ?? 0) + gain * (source[index] ?? 0);
  }
}

export function measureRms(samples: Float32Array): number {
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);
}
