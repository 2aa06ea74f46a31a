import { describe, expect, it } from 'vitest';

import { BELL_DURATION_S } from './bell';
import { TRACK_PRESETS } from './presets';
import { getLinearGain, getSampleCount, measureRms, SAMPLE_RATE_HZ } from './signal';
import { renderTrack } from './track';

const DURATION_S = 30;
const preset = TRACK_PRESETS.arriving;
const samples = renderTrack(preset, DURATION_S);

function measureWindowRms(startS, endS) {
  return measureRms(samples.subarray(getSampleCount(startS), getSampleCount(endS)));
}

function hasEqualSamples(first, second) {
  return first.every((sample, index) => sample === second[index]);
}

describe('renderTrack', () => {
  it('renders exactly durationS seconds', () => {
    expect(samples.length).toBe(DURATION_S * SAMPLE_RATE_HZ);
  });

  it('renders equal samples for an equal seed', () => {
    expect(hasEqualSamples(samples, renderTrack(preset, DURATION_S))).toBe(true);
  });

  it('renders different samples for a different seed', () => {
    expect(hasEqualSamples(samples, renderTrack({ ...preset, seed: 1 }, DURATION_S))).toBe(false);
  });

  it('starts and ends in silence', () => {
    expect(measureWindowRms(0, 0.001)).toBeLessThan(getLinearGain(-70));
    expect(measureWindowRms(DURATION_S - 0.1, DURATION_S)).toBeLessThan(getLinearGain(-70));
  });

  it('keeps the background quiet enough for speech', () => {
    expect(measureWindowRms(6, DURATION_S - BELL_DURATION_S)).toBeLessThan(getLinearGain(-26));
  });

  it('plays the closing bell at least 6 dB above the background', () => {
    const bellOffsetS = DURATION_S - BELL_DURATION_S;
    const backgroundRms = measureWindowRms(bellOffsetS - 1, bellOffsetS);
    expect(measureWindowRms(bellOffsetS, bellOffsetS + 1)).toBeGreaterThan(2 * backgroundRms);
  });
});
